defaults: { device: android }
screens:
  - extends: whatsapp-incoming-call
    mark: [control: caller]
  - extends: whatsapp-incoming-call
    mark: [control: answer-swipe]
  - extends: android-home
    body:
      - callBanner:
          caller: { name: Susan, detail: WhatsApp voice call, initials: S }
          controls: [{ action: end, label: Decline }, { action: answer, label: Answer }]
    mark: [sample: Answer]
  - extends: whatsapp-voice-call
    mark: [control: volume-high]
  - extends: whatsapp-voice-call
    mark: [control: call]
