formatVersion: 1
title: Check your State Pension age
organisation: gov-uk
section: Pensions and benefits
sortOrder: 13
icon: calendar-number-outline
platform: any
minutes: 4
summary: Find the date when your State Pension can start.
warningText: This check is free, and needs no bank details. It does not claim your pension.
helpText: Ring the Future Pension Centre on 0800 731 0175, and give them your date of birth.
helpPhoneNumber: '0800 731 0175'
prerequisites:
  - Your date of birth
completionText: You now know the earliest date that your State Pension can start. This was only a check. It has not made a claim, and does not show how much you will get.
keywords:
  - State Pension
  - pension age
  - retirement age
  - retire
  - old age pension
  - pension date
  - pensionable age
exampleQueries:
  - When do I get my pension
  - How old do I have to be to retire
  - What date does my old age pension start
  - They keep changing the pension age and I don’t know mine
  - When can my wife draw her pension
  - Am I a pensioner yet
  - I was born in 1961 so when is my pension due
  - How much longer do I have to work
  - Is it 66 or 67 for me
  - Work out my retirement date
  - State Pension age
  - Is there a calculator that shows when my pension starts
  - pension start date
  - women’s pension age
  - When can I claim my State Pension
  - At what age can I retire
  - What year will I reach pension age
  - Has the retirement age gone up
  - Is the pension age the same for men and women
  - When am I eligible for the State Pension
  - I am 65 next birthday and wonder when my pension begins
  - I thought I would get my pension at 60
  - I want to give up work but don’t know when the pension kicks in
  - My employer has asked what date I reach retirement age
  - The news said the pension age is rising to 68
  - I was born in 1960 and am not sure when I qualify
  - I want to know how many years until I draw my pension
  - My partner is younger so when does he reach pension age
  - I don’t know if I am old enough for the government pension
  - I would like to check my pension date from my date of birth
  - A form asks whether I am of pensionable age
  - I am planning my retirement and need to know when the State Pension starts
  - I am 64 and tired of waiting for my pension
  - Which birthday does my pension start from
  - How long until I am a pensioner
  - Look up the day I can stop work and draw my pension
  - When do I start getting the State Pension
  - At what age do I get my pension
  - When will I get the State Pension
  - What year will I get my State Pension
counterexampleQueries:
  - How much State Pension will I get
  - My pension is late this month
  - What day is my pension paid over Christmas
  - Trace an old workplace pension
  - Change the bank account my pension goes into
  - Fill gaps in my National Insurance
  - Apply for Pension Credit
  - How much is the pension going up in April
  - Do I pay tax on my pension
  - Tell the pension people that my husband has died
  - Put in a claim for my State Pension
  - Get a pension forecast
  - Defer my pension
  - Have my pension paid into another account
  - How do I start claiming the State Pension
  - Can I inherit my husband’s State Pension
  - Get my pension if I live abroad
sourceReferences:
  - https://www.gov.uk/state-pension-age
  - https://github.com/alphagov/smart-answers/blob/56eaa60227/app/flows/state_pension_age_flow.rb
steps:
  - text: Open the website, then tap “Start now”.
    altText: Touch “Open the website” here in Tapalong to reach gov.uk/state-pension-age. If it asks about cookies, either answer is fine. Slide the page up to find the green button.
    imageAlt: A page headed Check your State Pension age. The green “Start now” button is marked.
    linkUrl: https://www.gov.uk/state-pension-age
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4648, w: 0.9384, h: 0.0687 }
  - text: Choose the answer that starts “State Pension age”. Then tap “Continue” on the website.
    altText: Touch the first circle and a dot fills it. Then touch the website’s green button, not the one here in Tapalong.
    imageAlt: A question with two answers, the first one chosen. They are marked with the green “Continue” button.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2239 }
  - text: Type your date of birth into “Day”, “Month” and “Year”. Then tap “Continue” on the website.
    altText: Touch each box in turn and use numbers only. For May, put 5. Give all four numbers of the year.
    imageAlt: Three boxes with an example date of birth. They are marked with the green “Continue” button.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Answer whether you are male or female. Then tap “Continue” on the website.
    altText: Only people born before 6 December 1953 see this question. “Prefer not to say” shows both possible dates.
    imageAlt: The question Are you male or female? The three answers and the “Continue” button are marked.
    branch: { label: I wasn’t asked this, stepIndex: 5 }
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2488 }
  - text: Read the date under “Your State Pension age”.
    altText: This is the first day that you can get the State Pension. Copy it from the website, as our picture is only an example. To check for someone else, touch “Start again”.
    imageAlt: The results page. The section “Your State Pension age” is marked, with an example date.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1163 }
