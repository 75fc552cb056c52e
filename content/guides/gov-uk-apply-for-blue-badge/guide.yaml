formatVersion: 1
title: Apply for or renew a Blue Badge
organisation: gov-uk
section: Driving and passports
sortOrder: 20
icon: accessibility-outline
platform: any
minutes: 45
summary: Ask your council for a disabled parking badge.
warningText: Only apply through GOV.UK or your council. Other websites may charge extra. A decision can take 12 weeks, so renew early.
helpText: Ring your council and ask for help with a Blue Badge application. Its number is on your Council Tax bill.
prerequisites:
  - You live in England, Scotland or Wales
  - Photos of your face, and of proof of identity, address and any benefits
  - Your National Insurance number and any current badge
prerequisiteGuides:
  - iphone-take-photo
  - android-take-photo
  - samsung-take-photo
completionText: You have applied if the website says “Application submitted”. Your council usually decides within 12 weeks. Ring them if you have heard nothing by then.
keywords:
  - Blue Badge
  - disabled parking
  - disabled badge
  - parking permit
  - mobility
  - renew badge
exampleQueries:
  - apply for a Blue Badge
  - My disabled badge is running out
  - I can’t walk far from the car any more
  - How do I get a permit for the disabled bays
  - Blue Badge renewal
  - My husband needs a disabled parking card
  - Do I qualify for a blue badge
  - I want to park nearer the shops because of my legs
  - The badge on my dashboard has expired
  - disabled parking permit
  - The doctor said I should get a parking badge
  - What documents do I need for a blue badge
  - It used to be called the orange badge
  - I use a frame and need to park close to the door
  - The council says the badge form is online only
  - Can I get a badge as a passenger
  - Renew my disability parking disc
  - I get PIP so can I have a parking badge
  - blue card for parking
  - I am registered blind and my wife drives me
  - Mum has dementia and we need a disabled badge for her
  - I get too breathless to cross the car park
  - Where do I upload the photo for my badge
  - I need the badge with the little clock
  - My three years are up on the blue badge
  - disabled sticker for the car
  - How can I be allowed to park on yellow lines with my disability
  - Fill in the blue badge form
  - Since my stroke I need the wide parking spaces
  - I have had no reminder to renew my badge
  - invalid parking badge
  - First time applying for disabled parking
  - How long does a blue badge take to come
  - Get a wheelchair parking pass
  - I would like to reapply for my badge
  - mobility badge for the car
counterexampleQueries:
  - Pay for two hours of parking
  - Get a resident’s parking permit
  - Appeal against a parking ticket
  - Apply for a free bus pass
  - Hire a wheelchair
  - Get a Motability car
  - My blue badge has been stolen
  - Have a disabled bay painted outside my house
  - Renew my driving licence at 70
  - Get a key for disabled toilets
  - What do the blue ticks mean
  - Where can I park with my blue badge
  - Can I use my blue badge abroad
  - Send back a blue badge after a death
  - Renew my parking permit
sourceReferences:
  - https://www.gov.uk/apply-blue-badge
  - https://github.com/uk-gov-dft/bluebadge-citizen-webapp/blob/e1784b33/src/main/resources/messages.properties
steps:
  - text: Open the website and find “Apply or renew online”. Tap the button under it to start.
    altText: Touch “Open the website” here in Tapalong to reach GOV.UK. If it asks about cookies, either answer is fine. Slide the page up to find the green button.
    imageAlt: A page about the Blue Badge. The heading “Apply or renew online” and the green button under it are marked.
    linkUrl: https://www.gov.uk/apply-blue-badge
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4914, w: 0.9384, h: 0.1181 }
  - text: Choose who the badge is for. Then tap “Continue” on the website.
    altText: Touch the circle beside your answer and a dot fills it. Then touch the website’s green button, not the one here in Tapalong.
    imageAlt: The question Who are you applying for? The three answers and the “Continue” button are marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.2488 }
  - text: Type your home postcode. Then tap “Continue” on the website.
    altText: Your own council gives out the badges, so the website needs to find it. Touch the box to bring up the keyboard.
    imageAlt: A page headed Find your local council. The postcode box and the “Continue” button are marked.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.177 }
  - text: Check the council’s name. Then tap “Continue” on the website.
    altText: This is the council that will decide about your badge. It may be your county council, rather than the one that empties your bins.
    imageAlt: A page naming an example council. The “Continue” button below the name is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3519, w: 0.9384, h: 0.0687 }
  - text: Answer whether you already have a Blue Badge. Then tap “Continue” on the website.
    altText: This is how the website knows that you are renewing. Have your badge beside you, in case it asks for the number.
    imageAlt: The question Do you already have a Blue Badge? Both answers and the “Continue” button are marked.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.1919 }
  - text: Answer the questions about your benefits, and why you need a badge. Tap “Continue” on the website after each.
    altText: Compare the website’s list with your benefit letters, as ours is only an example. If you get none of them, it asks about your difficulties instead.
    imageAlt: A question about benefits, with example answers. They are marked with the “Continue” button.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3016, w: 0.9384, h: 0.2488 }
  - text: Read what you will need, then tap “Start application”. If it says that you do not qualify, ask your council.
    altText: The website lists the papers to have ready. Slide the page up to reach the button. Your council makes the final decision.
    imageAlt: A page saying that you may be eligible. The green “Start application” button is marked.
    image: step-7.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4648, w: 0.9384, h: 0.0687 }
  - text: Tap each task under “Prepare application”, and answer its questions. Carry on until every one says “Completed”.
    altText: Some tasks ask you to pick a photo from your phone. You come back to this list after each. For a rest, touch “Save and return later”.
    imageAlt: A list of tasks, each saying Not started. The tasks under “Prepare application” are marked.
    image: step-8.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2645, w: 0.9384, h: 0.3148 }
  - text: Tap “Agree to declaration”. Read it, and agree only if it is true.
    altText: It is under the heading “Apply”, below your finished tasks. A declaration is your promise that the answers are honest.
    imageAlt: The end of the task list. “Agree to declaration” is marked, under the heading Apply.
    image: step-9.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4049, w: 0.9384, h: 0.0734 }
  - text: Tap “Submit and pay” or “Submit application”. You cannot change your answers once they are sent.
    altText: It is the last task in the list. Which words you see depends on whether your council takes its fee now.
    imageAlt: The end of the task list. The last task, “Submit and pay”, is marked.
    image: step-10.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.4688, w: 0.9384, h: 0.0734 }
  - text: Check the fee, then tap “Pay online now”. Giving your card details takes the money.
    altText: Only some councils take the fee here, and badges are free in Wales. Copy the details from your bank card into the website. Your bank may ask you to approve it.
    imageAlt: A page headed Pay for the Blue Badge, with an example fee. The “Pay online now” button is marked.
    passwordWarning: true
    branch: { label: I wasn’t asked to pay, stepIndex: 12 }
    image: step-11.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3643, w: 0.9384, h: 0.0687 }
  - text: Look for “Application submitted”. Write down any reference number.
    altText: These words mean that your council has the application. The writing under “What happens next” says if they need anything more.
    imageAlt: A green box saying “Application submitted” is marked.
    image: step-12.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2061, w: 0.9384, h: 0.1033 }
