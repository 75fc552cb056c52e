/** `android` is any Android phone other than a Samsung. */
export type PhoneKind = 'iphone' | 'android' | 'samsung';
