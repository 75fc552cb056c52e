formatVersion: 1
title: See your test results
organisation: nhs-app
section: Your records
sortOrder: 30
icon: flask-outline
platform: any
targetApp: nhs-app
minutes: 3
summary: Read the results of tests that your GP asked for.
warningText: You may see a result before a doctor has explained it. Ask your surgery before changing any medicine.
helpText: Ring or visit your surgery and ask for your results. They can also explain what they mean.
prerequisites:
  - The NHS App on your phone, logged in
  - A GP surgery in England or the Isle of Man
  - A surgery that shares results in the app
prerequisiteGuides:
  - nhs-app-set-up
  - nhs-app-log-in
completionText: Your result should now be open. If it is missing, it may not be ready yet. Ask your surgery about anything that worries you or is not clear.
keywords:
  - test results
  - blood test
  - bloods
  - sample
  - cholesterol
  - lab report
  - scan result
  - X-ray
exampleQueries:
  - Have my blood results come back
  - I had a test last week and have heard nothing
  - What was my cholesterol
  - I want to know how my blood test went
  - Is my water sample all right
  - Where do I find what the lab said
  - The nurse took blood and said look on the app
  - Can I see my X-ray result
  - Were my sugar levels normal
  - I don’t want to ring up for my results
  - blood test results
  - NHS App results
  - view lab results
  - scan results
  - urine sample result
  - HbA1c result
  - How do I see my test results
  - Are my results ready yet
  - Can I check my blood results online
  - Where are my results in the NHS App
  - Was my test positive or negative
  - Has the GP had the report on my scan
  - Can I look at previous test results
  - I had bloods done and want to know what they showed
  - I handed in a stool sample and am waiting to hear
  - I am anxious to know my PSA level
  - The doctor tested my thyroid and I haven’t had the result
  - I want the figures from my kidney and liver tests
  - The surgery says my results are back
  - I had an ultrasound and wonder if it was clear
  - They checked my iron and vitamin B12 levels
  - I would like to see if my cholesterol has come down
  - Nobody has told me the outcome of my ECG
  - They sent a swab off to the lab
  - I want to know the reading from my diabetes test
  - My GP sent me for an MRI and I want to see what they found
  - How did my diabetes test come out
  - What was my PSA level
  - Is my urine sample back
  - Were my thyroid readings normal
  - See my latest diabetes reading
  - What did my thyroid and kidney tests show
  - Is my PSA level back yet
  - Get the results of my hospital scan
counterexampleQueries:
  - Book a blood test
  - football results
  - Did my car pass its test
  - Order a Covid test kit
  - lottery results
  - Do I need to fast before my test
  - When is my scan appointment
  - Book a hearing test
  - election results
  - How do I take my own blood pressure
  - Exam results
  - See my whole medical record
  - Did he pass his driving test
  - Become a blood donor
  - Send for a bowel cancer screening kit
  - Results of a driving theory test
  - Test my smoke alarm
sourceReferences:
  - https://github.com/nhsuk/nhsapp-frontend/tree/e186ef2/docs
  - https://github.com/MaryHarmon-ID/nhsapp-prototype-care-plans/tree/be0fa61/app/views/pages
  - https://github.com/NHSDigital/native-nhsapp-ios-prototype/tree/3e55449
steps:
  - text: Open the NHS App and tap “Test results”.
    altText: Look just below “Appointments” in the NHS App’s first list, and touch the words once. If you see another page, touch “Home” at the bottom first.
    imageAlt: The NHS App home screen. “Test results”, third in the list, is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3048, w: 0.9384, h: 0.0687 }
  - text: Tap “GP-ordered test results”. If a hospital asked for the test, tap “Hospital-ordered test results”.
    altText: Results are kept under whoever asked for the test. If you are not sure, try the first row. The hospital’s pages may look different from our next pictures.
    imageAlt: The Test results screen. Both rows, for GP and hospital tests, are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2358, w: 0.9384, h: 0.1987 }
  - text: Read the notice. If you are ready to see your results, tap “Continue” in the NHS App.
    altText: You may see a result before a doctor has talked to you about it. The green button takes you on. If you would rather wait, touch “Back to home”.
    imageAlt: A yellow notice headed Sensitive information. The green “Continue” button below it is marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2898, w: 0.9384, h: 0.0687 }
  - text: Tap the test that you want to read.
    altText: Tests are grouped by month, each with its name and date. Touch a name to open it. For older ones, touch “View all test results”.
    imageAlt: A list of tests grouped by month. The first test is marked as an example.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2358, w: 0.9384, h: 0.0879 }
