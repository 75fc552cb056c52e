formatVersion: 1
title: Report a scam email
organisation: scam-messages
platform: any
section: Staying safe
sortOrder: 11
icon: flag-outline
targetApp: gmail
minutes: 4
summary: Pass a suspicious email to the National Cyber Security Centre.
warningText: Do not reply, pay or tap its links. If you already paid or gave bank details, ring your bank now on 159.
helpText: Ask someone you trust to forward it with you. If you paid or gave bank details, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The email, in Gmail (other email apps are similar)
completionText: Your report has gone, and you can delete the scam. If the report comes back undelivered, the scam may already be known. If you lost money, ring your bank, then Report Fraud on 0300 123 2040. In Scotland, ring the police on 101.
keywords:
  - scam email
  - phishing
  - report
  - forward
  - fake email
  - fraud
  - suspicious email
exampleQueries:
  - report a scam email
  - Where do I send phishing emails
  - forward a fake email
  - I have had a dodgy email and want to tell someone
  - Who do I tell about a fraudulent email
  - report phishing
  - What is the address for scam emails
  - I got a bogus email from the tax office
  - An email is pretending to be my bank and I want it stopped
  - How do I pass on a suspicious email
  - I want to warn the authorities about an email
  - fake TV licence email to report
  - What should I do with a scam email
  - Someone is sending emails pretending to be PayPal
  - send a con email to the police
  - report@phishing.gov.uk
  - I know this email is a swindle
  - Can I report an email if I am not sure
  - I keep getting emails about a lottery I never entered and want to report them
  - How do I forward an email to the fraud people
  - suspicious email reporting service
  - A crook has emailed me
  - shop an email scammer
  - There is a fake invoice in my inbox
  - I want to stop others being caught by this email
  - report a blackmail email
  - The radio said to forward scam emails somewhere
  - tell the government about a phishing email
  - I had a phoney delivery email
  - How do I report a hoax email in Gmail
  - My inbox has a false Amazon email that needs reporting
  - flag a fraud email
  - Should I report this email before deleting it
  - An email claims to be the DVLA and it is not
  - email scam who to contact
  - notify the cyber security centre about an email
counterexampleQueries:
  - unsubscribe from shop emails
  - block an email sender
  - empty my spam folder
  - a real email went into junk
  - report a scam phone call
  - report a scam letter
  - report a rogue trader
  - get a refund after being scammed
  - my email has been hacked
  - report a fake Facebook account
  - complain to a company by email
sourceReferences:
  - https://emcrc.co.uk/post/phishing-emails-how-to-report-them
  - https://www.email-tools.me/posts/how-to-forward-emails-in-gmail/
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
  - https://www.wired-gov.net/wg/news.nsf/articles/report+fraud+service+goes+live+04122025143000?open
steps:
  - text: Go to your home screen and tap “Gmail”.
    altText: Look for a white picture with a colourful M, like an envelope. It may be in a group of apps named Google. Touch it once.
    imageAlt: A phone screen full of apps. The “Gmail” icon is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Tap the suspicious email. Do not tap any link, picture or button inside it.
    altText: Opening it to read is fine. Slide the list up if you cannot see it. You do not have to be sure that it is a scam.
    imageAlt: The Gmail inbox. An example scam about a bank account is marked, at the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1616, w: 0.9384, h: 0.1114 }
  - text: Slide to the very end of the email, avoiding its links. Tap “Forward”.
    altText: Forward means pass on, and its arrow points to the right. It is also under the three dots beside the sender’s name. Nothing goes back to the scammer.
    imageAlt: An example scam email. “Forward” is marked, at the bottom right.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.5, y: 0.9028, w: 0.4692, h: 0.0663 }
  - text: Type report@phishing.gov.uk beside “To”.
    altText: Phishing starts with p and h, and the address has no spaces. It belongs to the government’s National Cyber Security Centre. You need not write anything else.
    imageAlt: The email is ready to forward. The “To” line is marked, with report@phishing.gov.uk in it.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1836, w: 0.9384, h: 0.0746 }
  - text: Check the address. Then tap the send arrow at the top right.
    altText: It is shaped like a paper aeroplane, beside the paperclip. Your report goes when you touch it.
    imageAlt: The email is addressed to report@phishing.gov.uk. The send arrow is marked, at the top right.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.7487, y: 0.0545, w: 0.123, h: 0.0568 }
