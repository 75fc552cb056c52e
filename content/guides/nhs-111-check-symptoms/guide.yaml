formatVersion: 1
title: Check your symptoms
organisation: nhs-111-online
section: Urgent help
sortOrder: 10
icon: thermometer-outline
platform: any
minutes: 10
summary: Find out what to do when you feel unwell and it cannot wait.
warningText: In an emergency, ring 999 now. If you feel too unwell to use a website, ring 111.
helpText: Ring 111 and answer the questions by phone. It is free, day and night. In an emergency, ring 999.
helpPhoneNumber: '111'
prerequisites:
  - The person who is unwell is in England, and aged 5 or over
  - The postcode of where they are now
  - For a complex ongoing illness or end-of-life care, ring 111 instead
completionText: Keep answering until 111 online tells you what to do, then follow its advice. If you get stuck or feel worse, ring 111. In an emergency, call 999.
keywords:
  - '111'
  - symptoms
  - unwell
  - poorly
  - urgent advice
  - out of hours
  - pain
  - injury
exampleQueries:
  - I feel poorly and the surgery is shut
  - Should I go to hospital or wait
  - I have been dizzy since this morning
  - I need medical advice at the weekend
  - My husband has a temperature and I don’t know what to do
  - I have hurt my wrist
  - Is this rash anything to worry about
  - I am not well but it is not a 999 matter
  - I keep being sick
  - Who can I ask about a pain in the night
  - How do I use 111 on my phone
  - NHS 111 online
  - symptom checker
  - out of hours doctor
  - non-emergency medical advice
  - feeling unwell
  - urgent care advice
  - Can I check my symptoms online
  - Do I need a walk-in centre or minor injuries unit
  - What should I do about a high temperature
  - Who do I ask when I am ill and the doctor’s is closed
  - Could my symptoms be flu or Covid
  - Is this earache serious
  - I have a nasty cough and a sore throat
  - I have had an upset stomach with diarrhoea and vomiting
  - It stings when I pass water and I may have an infection
  - I woke up with a headache and feel rotten
  - My back is very painful and it can’t wait
  - I twisted my ankle and it is swollen and bruised
  - I feel hot and shivery and ache all over
  - An insect bite has gone red and itchy
  - I cut my finger and it looks infected
  - I have tummy pain and am constipated
  - I feel tired and queasy and am off my food
  - I am worried these sore spots could be shingles
  - My cold is getting worse and I don’t feel right
  - I feel dizzy and sick
  - Should I be seen about this cough
  - I have a high temperature
  - Is this serious enough for the doctor
  - My stomach has been upset for days
  - I need medical advice
  - My leg is swollen and sore
counterexampleQueries:
  - My dog is being sick
  - My phone has a virus
  - Book a routine check-up
  - Check my blood test results
  - I have run out of my medicine
  - I need a sick note
  - The boiler has broken down out of hours
  - Ring the police when it is not an emergency
  - What is the temperature outside
  - Travel insurance with a medical condition
  - Help to give up smoking
  - How can I lose weight
  - Find a counsellor
sourceReferences:
  - https://github.com/NHS-DUEC/111-prototype-kit/tree/9b58ce8/app
  - https://111.nhs.uk/
steps:
  - text: Call 999 in an emergency. Otherwise, open the website and tap “help for my symptoms or injury”.
    altText: If a life may be at risk, stop and ring 999. If not, touch “Open the website” here in Tapalong to reach 111.nhs.uk. The words you need are first in its list.
    imageAlt: The 111 online home page with a list of links. The first, “help for my symptoms or injury”, is marked.
    linkUrl: https://111.nhs.uk/
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.314, w: 0.6443, h: 0.036 }
  - text: Tap “Start now”.
    altText: Slide the page up until you see a green button. Touch it once and the questions begin.
    imageAlt: A page headed Check your symptoms. The green “Start now” button is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3656, w: 0.9384, h: 0.0687 }
  - text: Read the website’s emergency signs, and call 999 if any apply. Otherwise, tap “I have none of these”.
    altText: Read every line on the website itself, as our picture does not show the list. If even one is true, ring 999 now. Only touch the button when none is true.
    imageAlt: A page headed Check it’s not an emergency. The place where the signs are listed is marked, above the button.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.15 }
  - text: Choose “Me” or “Someone else”. Then tap “Next”.
    altText: The website wants to know who is unwell. Touch the circle beside your answer and a dot fills it. Then touch the green button.
    imageAlt: The question Who needs help? Both answers and the “Next” button are marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
  - text: Type where you are now into “Postcode”. Then tap “Next”.
    altText: This finds help nearby, so it may not be your home postcode. If you do not know it, touch “Use my current location”.
    imageAlt: The question Where are you now? The “Postcode” box and the “Next” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2249 }
  - text: Type the age of the person who is unwell. Then tap “Next”.
    altText: Touch the box to bring up the keys. Put the age in years, not a date of birth. Then touch the green button.
    imageAlt: The question What is your age? The box and the “Next” button are marked.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1445 }
  - text: Choose their sex at birth, “Female” or “Male”, then tap “Next”. Keep answering until the website tells you what to do.
    altText: This is the sex that was recorded when the person was born. Questions about the symptoms come next. If you cannot answer them, ring 111.
    imageAlt: The question What was your sex at birth? Both answers and the “Next” button are marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.1919 }
