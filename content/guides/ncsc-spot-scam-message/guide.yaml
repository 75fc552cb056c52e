formatVersion: 1
title: Check if a message is a scam
organisation: scam-messages
platform: any
section: Staying safe
sortOrder: 10
icon: shield-checkmark-outline
minutes: 5
summary: Look for the warning signs in a text or email.
warningText: Already paid, or given bank details? Ring your bank now, on 159 or the number on your card.
helpText: Show the message to someone you trust before you do anything. If it is about your money, ring 159 to reach your bank. Call charges apply.
helpPhoneNumber: '159'
prerequisites:
  - The text or email
completionText: No check can prove that a message is real, and it is always fine to ignore one while you ask. Our guide “Report a scam text” shows how to forward a text. If you lost money, ring your bank, then Report Fraud on 0300 123 2040. In Scotland, ring the police on 101.
keywords:
  - scam
  - genuine
  - fake
  - suspicious
  - phishing
  - fraud
  - con
  - link
exampleQueries:
  - Is this message a scam
  - Is this text a con
  - Is this message from HMRC genuine
  - Is it safe to click the link in this text
  - How can I tell if an email is real
  - spot a scam
  - A text says I must pay for a parcel
  - I had a message saying hi Mum this is my new number
  - My son is asking for money from a number I do not know
  - An email says my TV licence has run out and I am not sure
  - It says I have won a prize
  - Is this really from my bank
  - A text offers me a heating payment if I give my details
  - It says my account will be closed today unless I act
  - I have had a funny message and do not know whether to believe it
  - signs of phishing
  - fake or genuine text
  - Should I trust this email
  - A message says I am due a tax refund
  - Someone on WhatsApp wants me to buy gift cards
  - I got a text about a parking fine I know nothing about
  - How do I know if it is really Royal Mail
  - This email seems too good to be true
  - A message is threatening me with arrest
  - Am I being tricked by this text
  - My friend has emailed asking for a favour and money
  - What does a scam message look like
  - It wants me to confirm my card details by a link
  - check a suspicious message
  - An email about an Amazon order I never made
  - I am worried about being conned by text
  - Should I reply to a text from a stranger
  - The NHS text is asking me to pay
  - Is this email legit
  - A text says my bank account is locked and to tap here
  - how to avoid scams on my phone
  - This message from my bank looks a bit odd
  - A text says Hi Mum and that it is a new number
  - I want to be sure about a message before I do anything
  - It says I owe postage on a parcel but I have my doubts
  - A text says I am due a council tax refund
  - Is this text from the NHS a scam
counterexampleQueries:
  - get my money back after a scam
  - is this builder trustworthy
  - someone suspicious is at my door
  - is this investment genuine
  - is this shopping website safe
  - remove a virus from my phone
  - check if a banknote is fake
  - my Facebook has been hacked
  - stop junk mail through the letterbox
  - check my credit score
  - track my parcel
sourceReferences:
  - https://www.reportfraud.police.uk/phishing/
  - https://www.digitalcarehub.co.uk/data-security-protecting-my-information/cyber-security/be-careful-with-your-email/
  - https://neighbourhoodalert.co.uk/Alerts/A/360532/Cyber
  - https://www.santander.co.uk/personal/support/fraud-and-security/take-five
  - https://www.wired-gov.net/wg/news.nsf/articles/report+fraud+service+goes+live+04122025143000?open
steps:
  - text: Tap the message to read it. Do not reply, pay, tap its links or ring its numbers.
    altText: Scams work by making you act quickly. Reading the words is fine, and you can take your time. Keep your finger away from anything underlined.
    imageAlt: A list of emails. An example scam about a bank account is marked, at the top.
    branch:
      label: I have already paid
      guide: any-bank-call-159
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1616, w: 0.9384, h: 0.1114 }
  - text: Look at who sent it. Does the address or number match who they say they are? Even a familiar name can be faked.
    altText: Scammers pretend to be a bank, the government or a delivery firm. An odd address or an unknown mobile number is a warning sign. Good spelling proves nothing.
    imageAlt: 'An example scam email. The sender is marked: it says Your Bank, but the address is an odd one.'
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1666, w: 0.9384, h: 0.0879 }
  - text: Look for words that rush, frighten or tempt you. A deadline, a threat or a special offer is a warning sign.
    altText: Notice how the message makes you feel. Worry, pity and excitement all make it harder to think. Some scams borrow a story from the news.
    imageAlt: An example scam email. Its threat to close an account within 24 hours is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3049, w: 0.9384, h: 0.0626 }
  - text: Look for a request for money or personal details. Be just as careful if it says that it is from family.
    altText: Personal details include passwords, codes, card numbers and your date of birth. You can always refuse. Someone genuine will not mind waiting while you check.
    imageAlt: An example scam from an unknown number that claims to be a son or daughter. Its request for money is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0666, y: 0.2835, w: 0.6666, h: 0.0626 }
  - text: Ask the real person or firm, on a number you know. For a bank, ring 159 or the number on your card.
    altText: Ask the real person or company, using your own address book, a bill or an old letter. Never use a number from the message, because the scammer would answer it.
    imageAlt: A phone keypad with 159 typed in. The number and the buttons under it are marked.
    branch:
      label: Help me ring 159
      guide: any-bank-call-159
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4763, w: 0.8512, h: 0.308 }
  - text: Report the message if you still doubt it. Forward a text to 7726, or an email to report@phishing.gov.uk.
    altText: Forward means pass on. It is free, and nothing goes back to the scammer. You do not have to be sure. Our guide “Report a scam text” shows each tap.
    imageAlt: An email being forwarded. The address report@phishing.gov.uk is marked.
    branch:
      label: Help me forward an email
      guide: ncsc-report-scam-email
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1836, w: 0.9384, h: 0.0746 }
