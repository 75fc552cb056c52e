formatVersion: 1
title: Claim Pension Credit
organisation: gov-uk
section: Pensions and benefits
sortOrder: 11
icon: cash-outline
platform: any
minutes: 40
summary: Apply for extra money on top of a low pension.
warningText: Gather your papers first. The form cannot be saved, and closes if left waiting. Claiming is free, and you can ring instead.
helpText: Ring the Pension Credit claim line on 0800 99 1234, and claim by phone. A friend or relative can ring for you. Northern Ireland has its own line, given on the nidirect website.
helpPhoneNumber: '0800 99 1234'
prerequisites:
  - You have claimed your State Pension
  - National Insurance number, income, savings and bank details, for any partner too
  - If children live with you, ring instead
completionText: You have claimed if the website says “Application sent”. The Pension Service will contact you with its decision. If you did not see those words, ring 0800 99 1234.
keywords:
  - Pension Credit
  - claim
  - apply
  - top up pension
  - guarantee credit
  - DWP
  - low pension
exampleQueries:
  - claim Pension Credit
  - How do I apply for Pension Credit
  - The checker said I could get Pension Credit so what now
  - Pension Credit form
  - I want to put in for the pension top-up
  - Age UK told me to claim pension credit
  - apply for guarantee credit
  - I had a letter saying I may be missing out on Pension Credit
  - Can I do the Pension Credit application on my phone
  - What papers do I need to claim Pension Credit
  - Start a claim to have my pension made up
  - My State Pension is small and I want to apply for the extra
  - Help my mother apply for Pension Credit
  - Can a Pension Credit claim be backdated
  - pensioner credit application
  - I need to be on Pension Credit to get the free TV licence
  - We want to claim pension credit as a couple
  - The Pension Credit line is always engaged
  - savings credit claim
  - Sign me up for pension credit
  - Now I am widowed I need to apply for the low income top-up
  - Where is the online form for topping up my pension
  - I have put off claiming Pension Credit for years
  - pension credits
  - The advert said pensioners should claim this credit
  - Make a new claim with the Pension Service for extra money
  - What will they ask about my savings for Pension Credit
  - Citizens Advice worked out I am due pension credit
  - Ask the DWP to top up my weekly income
  - I’m ready to send in my Pension Credit details
  - It used to be called supplementary pension
  - income support for pensioners
  - Register for the pension supplement
  - My neighbour got Pension Credit and I want to apply too
  - How do I get my pension brought up to the minimum
  - Fill in pension credit online
counterexampleQueries:
  - At what age do I get my pension
  - Claim my State Pension
  - My Pension Credit has stopped
  - Tell Pension Credit my savings have changed
  - Apply for a credit card
  - Claim Universal Credit
  - Top up my phone credit
  - Check my credit score
  - Cash in my work pension
  - Make an insurance claim
  - Appeal a Pension Credit refusal
  - Put some credit on my pay as you go phone
  - Open a line of credit or a store account
sourceReferences:
  - https://www.gov.uk/pension-credit/how-to-claim
  - https://github.com/dwp/pension-credit-apply-citizen-ui/tree/b65d61e/locales/en
steps:
  - text: Open the website and tap “Apply now”.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. If it asks about cookies, either answer is fine. Slide the page up to the heading “Apply online”.
    imageAlt: A page headed How to claim. The green “Apply now” button is marked, under Apply online.
    linkUrl: https://www.gov.uk/pension-credit/how-to-claim
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4317, w: 0.9384, h: 0.0687 }
  - text: Have your papers beside you, as the form cannot be saved. Then tap “Start now”.
    altText: The form closes if you leave it for long, and you would have to begin again. Its questions may come in a different order from ours.
    imageAlt: A page headed Apply for Pension Credit. The green “Start now” button is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3941, w: 0.9384, h: 0.0687 }
  - text: Choose the country that you live in. Then tap “Continue” on the website.
    altText: Touch the circle beside your country and a dot fills it. Then touch the website’s green button, not the one here in Tapalong.
    imageAlt: The question Which country do you live in? The answers and the “Continue” button are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.3293 }
  - text: Answer about your State Pension, then about children. Tap “Continue” on the website after each. If it stops you, ring 0800 99 1234.
    altText: These two pages check that you can use the online form. Being stopped here does not mean that you cannot claim. You may be able to do it by phone.
    imageAlt: The question Have you claimed your State Pension? Both answers and the “Continue” button are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Give your date of birth, then answer about time abroad and when your claim should start. Tap “Continue” on the website after each.
    altText: Use numbers for dates, so May is 5. A claim can start up to 3 months ago, if you qualified then. The website calls this backdating.
    imageAlt: Three boxes with an example date of birth. They are marked with the “Continue” button.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Answer whether you have a partner. Then tap “Continue” on the website.
    altText: Read the website’s words about who counts as a partner. If you have one, there are extra pages about them.
    imageAlt: The question Do you have a partner? Example answers and the “Continue” button are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Type your National Insurance number. Then tap “Continue” on the website.
    altText: It has two letters, six numbers and one more letter. Look for it at the top of a letter about your pension.
    imageAlt: A box for a National Insurance number. It is marked with the “Continue” button.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1739 }
  - text: Give your full name, and answer about your sight. Tap “Continue” on the website after each.
    altText: Type your name as it is on your pension letters. For each question that follows, touch the circle that is true for you.
    imageAlt: The question What is your full name? The box and the “Continue” button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1445 }
  - text: Answer each page about your home and what it costs. Tap “Continue” on the website after each.
    altText: They ask for your address and who lives with you. Then come rent, Council Tax, service charges and any mortgage. Your bills will have the answers.
    imageAlt: A question about where you live, with example answers. They are marked with the “Continue” button.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2488 }
  - text: Answer each page about your income, savings and property. Tap “Continue” on the website after each.
    altText: Copy the amounts from your statements, and include your partner’s. The form never needs your PIN or banking password.
    imageAlt: A page about money and savings, with an example box for an amount. It is marked with the “Continue” button.
    passwordWarning: true
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1739 }
  - text: Answer about your nationality, who is claiming and how to contact you. Tap “Continue” on the website after each.
    altText: The Pension Service may need to check something with you. Give a number that you usually answer. These are the last questions.
    imageAlt: The question Can we call you about this claim? Example answers and the “Continue” button are marked.
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Check that every answer is true. Then tap “Submit”, which sends your claim.
    altText: The list is long, so slide the page up slowly. Correct anything wrong before you reach the button at the bottom. Touch it only once.
    imageAlt: A summary of example answers. The green “Submit” button below it is marked.
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4811, w: 0.9384, h: 0.0687 }
  - text: Look for “Application sent”. Write down today’s date.
    altText: These words mean that the Pension Service has your claim. Read what the page says happens next. You do not need to send it again.
    imageAlt: A green box saying “Application sent” is marked.
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.1033 }
