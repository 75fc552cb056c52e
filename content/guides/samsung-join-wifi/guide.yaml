formatVersion: 1
title: Join Wi-Fi
organisation: samsung
platform: android
section: Internet
sortOrder: 50
icon: wifi-outline
targetApp: android-settings
minutes: 5
summary: Connect your phone to the internet at home or away.
helpText: At home, ring your broadband company on the number on your bill. Anywhere else, ask the staff or your host to help you join. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
  - The Wi-Fi name and password, often on a label on the internet box
completionText: It has worked when a small fan shape shows at the top of the screen. Your phone should now join this Wi-Fi by itself whenever you are nearby.
keywords:
  - wifi
  - internet
  - wireless
  - broadband
  - router
  - get online
  - network
  - connect
exampleQueries:
  - Connect my Samsung to the wireless
  - Galaxy wifi settings
  - The app says I must be on wifi first
  - It says incorrect password when I pick our network
  - I switched the wifi off by accident
  - My tablet is online but my phone is not
  - Put my new mobile on the home broadband
  - TalkTalk have replaced our router
  - Where do I type the network password
  - Hook up to the new hub
  - Where do I type the code from the back of the hub
  - Get my mobile on to my daughter’s broadband while I stay with her
counterexampleQueries:
  - Switch to a cheaper broadband deal
  - Connect my printer to the wifi
  - I have no signal for phone calls
  - I have forgotten my email password
  - Turn on mobile data
  - Pair my headphones
  - Disconnect from a wifi network
  - My broadband has stopped working
  - Choose a new password for my wifi
  - Cancel my broadband
  - Connect my phone to the car
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
  - https://github.com/shazaelmorsh/ai-rag-assistant-samsung-manual/blob/d4994e2b29e340c4a0f1f83265dde6dd945dbef6/langchain_documents.jsonl
steps:
  - text: Slide a finger up your home screen to see all your apps. Tap “Settings”.
    altText: Start from the middle of the screen, not its edge. Then look for a white cog, like a wheel with teeth. Slide sideways if it is on another page.
    imageAlt: The Samsung Apps screen. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.2596, w: 0.2384, h: 0.1198 }
  - text: Tap “Connections” near the top.
    altText: Look for a blue symbol with curved lines like a fan. If you cannot see it, slide the list down to reach its start. Touch that row once.
    imageAlt: The Settings list. “Connections” is marked, near the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.2182, w: 0.9487, h: 0.0879 }
  - text: Tap the word “Wi-Fi”.
    altText: It is the first row, above “Bluetooth”. Touch the word itself, not the switch beside it. A list of names opens.
    imageAlt: The Connections screen. The “Wi-Fi” row is marked, at the top.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.1208, w: 0.9487, h: 0.0781 }
  - text: Tap the name of your Wi-Fi. If there are no names, turn on the switch at the top first.
    altText: The list shows every Wi-Fi nearby, including your neighbours’. Touch the name that matches the label on your internet box.
    imageAlt: A list of Wi-Fi names below a switch. One name is marked as an example.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.2375, w: 0.9487, h: 0.0781 }
  - text: Type the Wi-Fi password. Then tap “Connect”.
    altText: Copy it exactly, with the same capital and small letters. It shows as dots to keep it private. If it is refused, you can simply try again.
    imageAlt: The password screen. The password box and the “Connect” button below it are marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0256, y: 0.1208, w: 0.9487, h: 0.2623 }
