formatVersion: 1
title: Claim Attendance Allowance
organisation: gov-uk
section: Pensions and benefits
sortOrder: 12
icon: heart-outline
platform: any
minutes: 60
summary: Apply for extra money when illness or disability means you need help.
warningText: Claiming is free, so never pay a website to do it. The form is long and personal, so you may like someone with you.
helpText: Ring the Attendance Allowance helpline on 0800 731 0122 for a paper form. If you return it within 6 weeks, your claim counts from the day you rang.
helpPhoneNumber: '0800 731 0122'
prerequisites:
  - You are State Pension age, in England or Wales
  - You must usually have needed help for 6 months
  - Your National Insurance number, conditions and GP’s details
prerequisiteGuides:
  - gov-uk-check-state-pension-age
completionText: You have claimed if the website says “Application complete”. Post any papers within 14 days. If you did not see those words, ring 0800 731 0122.
keywords:
  - Attendance Allowance
  - disability benefit
  - care needs
  - claim
  - personal care
  - DWP
exampleQueries:
  - claim Attendance Allowance
  - Could I get attendance allowance
  - I need help washing and dressing and heard there is an allowance
  - Attendance Allowance form
  - The nurse said I should apply for the care money
  - Is there a benefit for pensioners who can’t manage on their own
  - I can’t get in and out of the bath and want to claim
  - disability benefit for over 66s
  - I am too old for PIP so what do I apply for
  - My wife needs watching at night and we want to claim for it
  - Apply for attendance allowance for my father
  - money to help pay for a carer
  - My arthritis is so bad I need somebody every morning
  - Can I do the attendance form online instead of on paper
  - The allowance that isn’t means tested
  - I am losing my sight and was told there is a weekly payment
  - How do I put in for attendance money
  - He has dementia and we haven’t claimed anything for his care
  - What do they ask on the Attendance Allowance form
  - attendants allowance
  - I keep falling and need looking after so can I claim
  - Extra money because I am frail
  - The hospital social worker mentioned an allowance
  - Start a claim for help with personal care
  - I have Parkinson’s and want to apply for the disability money
  - AA benefit claim
  - My daughter helps me to bed and says I am owed something
  - Get the allowance for needing help day and night
  - higher rate attendance allowance application
  - Since my stroke I can’t dress myself and want to claim
  - What do I need before I claim attendance allowance
  - The paper form for the care allowance is too long to write
  - benefit for elderly disabled people
  - I pay a home help and hear the government gives something towards it
  - Make a new claim for my health problems as a pensioner
  - Age UK said to try for Attendance Allowance
counterexampleQueries:
  - Claim Carer’s Allowance for looking after someone
  - Apply for PIP at 55
  - My Attendance Allowance hasn’t been paid
  - Appeal an Attendance Allowance decision
  - Find a care home
  - Arrange for a carer to come in
  - Get a stairlift fitted
  - Claim Marriage Allowance
  - What is my personal tax allowance
  - Tell the DWP I am going into hospital
  - Claim Pension Age Disability Payment in Scotland
  - Get meals delivered
  - Have grab rails put in
  - Get a pendant alarm
  - Buy a mobility scooter
  - Who pays the care home fees
  - Get a break from caring for my husband
  - Ask social services for a care assessment
  - Borrow a commode or a walking frame
  - Find a cleaner or home help
  - Stop my Attendance Allowance
sourceReferences:
  - https://www.gov.uk/attendance-allowance/how-to-claim
  - https://github.com/dwp/attendance-allowance/tree/baf6e1a/views
steps:
  - text: Open the website and tap “Start now”. If it says “You cannot apply online today”, ring 0800 731 0122.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. If it asks about cookies, either answer is fine. Slide the page up to the heading “Apply online”.
    imageAlt: A page headed How to claim. The green “Start now” button is marked, under Apply online.
    linkUrl: https://www.gov.uk/attendance-allowance/how-to-claim
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4583, w: 0.9384, h: 0.0687 }
  - text: Answer that this is a new claim, who is applying and whether you have everything ready. Tap “Continue” on the website after each.
    altText: Each question has its own page. Touch the circle beside your answer. Then touch the website’s green button, not the one here in Tapalong.
    imageAlt: The question Who is applying? Both answers and the “Continue” button are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Give your date of birth, any benefits, your nationality and where you live. Tap “Continue” on the website after each.
    altText: Use numbers for the date, so May is 5. Compare the list of benefits with your letters. Its last answer is “None of these benefits”.
    imageAlt: Three boxes with an example date of birth. They are marked with the “Continue” button.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Type your National Insurance number, then your name and address. Tap “Continue” on the website after each.
    altText: The number has two letters, six numbers and one more letter. Look for it at the top of a letter about your pension.
    imageAlt: A box for a National Insurance number. It is marked with the “Continue” button.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1739 }
  - text: 'Be ready for a hard question that everyone is asked: whether you may have under 12 months to live. Answer, then tap “Continue” on the website.'
    altText: This is a standard question, and says nothing about your own health. It is there so that people near the end of life are helped sooner.
    imageAlt: An example question about special rules for the end of life. Both answers and the “Continue” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer whether you are staying somewhere like a hospital or care home. Then tap “Continue” on the website.
    altText: This is about where you are at the moment. Read every answer, and touch the circle beside the true one.
    imageAlt: A list of places such as a hospital. The answers and the “Continue” button are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3387, w: 0.9384, h: 0.3293 }
  - text: Add each of your health conditions, then answer about your treatment. Tap “Continue” on the website after each.
    altText: Touch the box and start typing the name of one condition. Touch it when it appears. Add the others in the same way.
    imageAlt: A page about health conditions. The search box and the “Continue” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1445 }
  - text: Answer about sharing information, then give your GP surgery. Tap “Continue” on the website after each.
    altText: The first page asks if they may contact people about your health. On the next, touch the box and type your surgery’s name.
    imageAlt: A page for your GP’s details. The surgery box and the “Continue” button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Tick everything that you find hard or need help with by day. Tap “Continue” on the website, and answer about each.
    altText: Touch a square and a tick appears. The website’s list is longer than ours, so read it all. It asks about difficulty, even if nobody helps you now.
    imageAlt: Part of a list of daily tasks with tick boxes. It is marked with the “Continue” button.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer about the night, needing someone to watch over you, and how long this has lasted. Tap “Continue” on the website after each.
    altText: These pages work like the ones about the day. Say what really happens, in your own words. Spelling does not matter.
    imageAlt: A question about how long the difficulties have lasted. Example answers and the “Continue” button are marked.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer whether you have papers to send, such as hospital letters. Then tap “Continue” on the website.
    altText: If you have some, it asks how you will send them. Uploading means sending photos from your phone. You can choose “I want to send them in the post” instead.
    imageAlt: A page headed Supporting documents. Both answers and the “Continue” button are marked.
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Answer about changes made to your home, then give your phone number. Tap “Continue” on the website after each.
    altText: The website calls these changes adaptations, meaning things like rails or a stairlift. Give a number that you usually answer.
    imageAlt: The question What is your telephone number? The box and the “Continue” button are marked.
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1445 }
  - text: Read the declaration. If it is true, tap “I agree - send my application”. This sends your claim.
    altText: A declaration is your promise that the answers are honest. Slide the page up to reach the button, and touch it once.
    imageAlt: A page headed Declaration. The green “I agree - send my application” button is marked.
    image: step-13.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.339, w: 0.9384, h: 0.0687 }
  - text: Look for “Application complete”. If you are posting papers, write down the address and send them within 14 days.
    altText: These words mean that your claim has arrived. Read what the page says happens next. You do not need to send the form again.
    imageAlt: A green box saying “Application complete” is marked.
    image: step-14.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.1033 }
