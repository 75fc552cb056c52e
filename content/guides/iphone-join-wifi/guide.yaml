formatVersion: 1
title: Join Wi-Fi
organisation: iphone
platform: ios
section: Internet
sortOrder: 50
icon: wifi-outline
targetApp: iphone-settings
minutes: 5
summary: Connect your phone to the internet at home or away.
helpText: At home, ring your broadband company on the number on your bill. Anywhere else, ask the staff or your host to help you join. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
  - The Wi-Fi name and password, often on a label on the internet box
completionText: You are connected when there is a tick beside the Wi-Fi name. Your iPhone should now join it by itself whenever you are nearby.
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
  - My iPhone says it has no internet
  - How do I get on the wifi
  - We have a new broadband box
  - I want to use my daughter’s internet while I am staying
  - Where do I put the code from the back of the router
  - Connect my Apple phone to the wireless
  - I can’t get online at home
  - The hotel gave me a wifi password
  - I am using up all my data in the house
  - Web pages will not load on my iPhone
  - connect to wifi
  - iPhone wifi settings
  - no internet connection
  - join wireless network
  - enter wifi password
  - guest wifi
  - How do I connect my iPhone to Wi-Fi
  - Where do I type the wireless key
  - How do I turn the wifi on
  - Why is my phone not connected to the internet
  - How can I join a different network
  - Can I use the free wifi in the library
  - How do I use wifi instead of mobile data
  - BT sent a new hub and my phone isn’t connected to it
  - The little fan symbol has gone from the top
  - It keeps telling me I am offline
  - We changed to Sky and now the internet won’t work on my phone
  - The engineer fitted a router and left a card with the password
  - My iPhone has dropped off the wifi
  - I am on the ward and want to log on to their wifi
  - I need to reconnect to the internet after a power cut
  - The holiday cottage has wifi but I can’t get on it
  - There is a list of networks and I don’t know which is ours
  - I want to hook my phone up to the Virgin broadband
  - It shows 4G indoors when it should be on our own internet
  - My phone has been disconnected from the router
counterexampleQueries:
  - Change the password on my router
  - The light on my router is flashing red
  - Buy more mobile data
  - Share my phone’s internet with my laptop
  - Switch the wifi off
  - Connect the smart TV to the internet
  - Make a hotspot
  - Turn off the wireless at night
  - The hub is showing an orange light
  - Get broadband put in
  - Become a member of the library
sourceReferences:
  - https://support.apple.com/en-om/HT204070
  - https://github.com/DropTheOrg/facil-guide/blob/40295b11908577a2265f4fcb5574857ead198a8f/src/content/guides/en/connect-wifi-iphone.md
  - https://everydaytech.org/internet-networking/wifi-setup-troubleshooting/how-do-i-connect-to-wifi
steps:
  - text: Go to your home screen and tap “Settings”.
    altText: The home screen is where all your apps are. Slide a finger up from the bottom edge, or press the round Home button. Then touch the grey square with a cog on it.
    imageAlt: An iPhone home screen full of apps. The grey “Settings” icon with a cog is marked.
    branch:
      label: I can’t find it
      guide: iphone-find-app
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.3321, w: 0.2384, h: 0.1198 }
  - text: Tap “Wi-Fi” near the top.
    altText: Look for a blue square with curved lines like a fan. If you cannot see it, slide the list down to reach its start. Touch that row once.
    imageAlt: The Settings list. The “Wi-Fi” row is marked, near the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3702, w: 0.9384, h: 0.0663 }
  - text: Tap the name of your Wi-Fi. If there are no names, turn on the “Wi-Fi” switch first.
    altText: The switch at the top is green when it is on. The list includes your neighbours’ Wi-Fi too. Touch the name that matches the label on your internet box.
    imageAlt: A list of Wi-Fi names below a green switch. One name is marked as an example.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2612, w: 0.9384, h: 0.0663 }
  - text: Type the Wi-Fi password. Then tap “Join” at the top right.
    altText: Copy it exactly, with the same capital and small letters. It shows as dots, and you can try again if it is refused. Newer iPhones may show a tick instead of “Join”.
    imageAlt: The password screen. The password box is marked, together with “Join” at the top right.
    passwordWarning: true
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0672, w: 0.9487, h: 0.169 }
  - text: Look for a blue tick beside your Wi-Fi name.
    altText: The tick can take a few seconds to appear. It means you are connected. There is nothing more to press.
    imageAlt: The Wi-Fi screen. The chosen name is marked, at the top with a blue tick beside it.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1966, w: 0.9384, h: 0.0663 }
