formatVersion: 1
title: Check for Pension Credit and other help
organisation: gov-uk
section: Pensions and benefits
sortOrder: 10
icon: wallet-outline
platform: any
minutes: 10
summary: See what extra money or support you may be able to claim.
warningText: If you cannot afford heating or food, ring Age UK free on 0800 678 1602. This check does not make a claim.
helpText: Ring the Age UK Advice Line on 0800 678 1602, and ask what you could claim. It is free, and open every day from 8am to 7pm.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - The names of any benefits you get now
  - A rough total of your savings, with those of a partner who lives with you
prerequisiteGuides:
  - gov-uk-check-state-pension-age
completionText: You now have a list of help that you may be able to get. Nothing has been claimed yet. Follow each link to apply, or ring Age UK free on 0800 678 1602 for help.
keywords:
  - benefits
  - Pension Credit
  - entitled
  - extra money
  - financial support
  - low income
  - cost of living
  - heating bills
exampleQueries:
  - My pension doesn’t stretch far enough
  - Am I entitled to anything else
  - I am struggling to pay for the heating
  - Can I get Pension Credit
  - Is there any help with my bills
  - My neighbour gets extra money and I wonder if I can
  - I look after my husband so can I claim something
  - I am finding it hard to make ends meet
  - What benefits can a pensioner get
  - Money is tight since my wife died
  - Would we be eligible for Pension Credit
  - benefits checker
  - Winter Fuel Payment
  - Housing Benefit
  - Carer’s Allowance
  - Council Tax Reduction
  - Warm Home Discount
  - What benefits am I entitled to
  - Do I qualify for Pension Credit if I have savings
  - Can I get help with my rent
  - Is there financial support for people on a low income
  - Can I claim a disability benefit such as PIP
  - Am I eligible for a cost of living or cold weather payment
  - I can’t afford the gas and electric
  - I only have the basic pension and can’t manage on it
  - I think I am missing out on money I could claim
  - Someone said the government can top up a small pension
  - I am a widow and very hard up
  - My savings are nearly gone and food costs so much
  - I daren’t put the heating on because of the energy bills
  - I am over 75 and wonder if I qualify for a free TV licence
  - I care for my disabled partner and we are short of money
  - I have never claimed any benefits from the DWP or social security
  - I am struggling to afford my council tax
  - Is there a way to see everything I could claim
  - We are choosing between eating and heating
  - My pension does not go far enough
  - Is there any more money to be had
  - I am struggling to make ends meet
  - Could I get a top-up to my pension
  - Use a benefits calculator
  - Is there a top up for a small pension
  - I am struggling to make ends meet and wonder what I am due
counterexampleQueries:
  - My pension hasn’t been paid this week
  - How much is in my bank account
  - Appeal against a benefit decision
  - Report someone for benefit fraud
  - My heating has broken down
  - Take money out of my private pension
  - Apply for a loan
  - Tell the DWP I have moved
  - A text says I can claim an energy rebate
  - Switch to a cheaper electricity deal
  - Arrange a lasting power of attorney for my money
  - Get advice about my debts
  - Release money from my house
  - Apply for probate after a death
  - Pay for a funeral plan
sourceReferences:
  - https://www.gov.uk/check-benefits-financial-support
  - https://github.com/alphagov/smart-answers/blob/56eaa60227/app/flows/check_benefits_financial_support_flow.rb
steps:
  - text: Open the website, then tap “Check what you can get”.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. If it asks about cookies, either answer is fine. Slide the page up to find the green button.
    imageAlt: A page about benefits and financial support. The green “Check what you can get” button is marked.
    linkUrl: https://www.gov.uk/check-benefits-financial-support
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3761, w: 0.9384, h: 0.0687 }
  - text: Choose where you live. Then tap “Continue” on the website.
    altText: Touch the circle beside your country and a dot fills it. Then touch the website’s green button, not the one here in Tapalong. Every question works this way.
    imageAlt: The question Where do you live? The four countries and the “Continue” button are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3056 }
  - text: Answer whether you have reached State Pension age. Then tap “Continue” on the website.
    altText: This is the age when the State Pension can start. Touch the circle for “Yes” or “No”. If you are unsure, we have a guide to checking it.
    imageAlt: A question about State Pension age. Both answers and the “Continue” button are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer whether you do paid work, then tap “Continue” on the website. Answer any extra question about it.
    altText: Read all three answers, as one is for people who have retired. Touch the circle beside yours. If you work, it also asks about your hours.
    imageAlt: The question Are you in paid work? The three answers and the “Continue” button are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2648 }
  - text: Answer whether you have a disability or health condition, then tap “Continue” on the website. Answer any extra questions about it.
    altText: Touch the circle that is true for you. “Yes” brings extra questions about daily tasks and work. Answer those before our next step.
    imageAlt: A question about disability or health conditions. Both answers and the “Continue” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer whether you care for someone. Then tap “Continue” on the website.
    altText: This is about looking after another person. Read the whole question on the website. Then touch the circle that is true for you.
    imageAlt: A question about caring for someone. Both answers and the “Continue” button are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer whether children live with you, then tap “Continue” on the website. Answer any extra questions about them.
    altText: Read the whole question to see which children count. “Yes” brings extra questions about them. Answer those before our next step.
    imageAlt: A question about children living with you. Both answers and the “Continue” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer whether you get any of the benefits listed, then tap “Continue” on the website. Tick which ones, if it asks.
    altText: Compare the website’s list with your letters or bank statement. There is an answer for when you do not know. “Yes” brings a list to tick.
    imageAlt: A page about support you already get. The three answers and the “Continue” button are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4169, w: 0.9384, h: 0.2488 }
  - text: Choose how much you have in savings. Then tap “Continue” on the website.
    altText: Count the savings of a partner who lives with you too. You only pick a range. You do not give any bank details.
    imageAlt: A question about savings. The three answers and the “Continue” button are marked.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2488 }
  - text: Read your results. Tap “Check if you’re eligible for Pension Credit”, if it is there.
    altText: Each box is one kind of help that you might get. Slide the page up to see them all. The underlined words tell you more and do not make a claim.
    imageAlt: Example results. The link “Check if you’re eligible for Pension Credit” is marked.
    branch: { label: Help me claim Pension Credit, guide: gov-uk-claim-pension-credit }
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0743, y: 0.4315, w: 0.8504, h: 0.036 }
