formatVersion: 1
title: Join Wi-Fi
organisation: android-phones
platform: android
minutes: 5
summary: Connect your Android phone to the internet at home or away.
prerequisites:
  - An Android phone. There is a separate guide for iPhones
  - The Wi-Fi name and password, often on a label on the internet box
completionText: It has worked when you see “Connected” under the Wi-Fi name. Your phone should now join it by itself whenever you are nearby.
keywords:
  - Wi-Fi
  - wifi
  - internet
  - wireless
  - broadband
  - router
  - hub
  - get online
  - network
  - connect
  - Wi-Fi password
  - Samsung
exampleQueries:
  - My Android says it has no internet
  - How do I get on the wifi
  - We have a new broadband box
  - I want to use my son’s internet while I am staying
  - Where do I put the code from the back of the router
  - Connect my Samsung to the wireless
  - I can’t get online at home
  - The cafe gave me a wifi password
  - I am using up all my data in the house
  - Web pages will not load on my Motorola
  - connect to wifi
  - Android wifi settings
  - no internet connection
  - join wireless network
  - enter wifi password
  - guest wifi
  - How do I connect my Android to Wi-Fi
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
  - My Android has dropped off the wifi
  - I am on the ward and want to log on to their wifi
  - I need to reconnect to the internet after a power cut
  - The holiday cottage has wifi but I can’t get on it
  - There is a list of networks and I don’t know which is ours
  - I want to hook my phone up to the Virgin broadband
  - It shows 4G indoors when it should be on our own internet
  - My phone has been disconnected from the router
sourceReferences:
  - https://github.com/DropTheOrg/facil-guide/blob/40295b11908577a2265f4fcb5574857ead198a8f/src/content/guides/en/connect-wifi-android.md
  - https://everydaytech.org/internet-networking/wifi-setup-troubleshooting/how-do-i-connect-to-wifi
steps:
  - text: Find “Settings” among your apps and tap it.
    altText: Its picture is a cog, like a wheel with teeth. If it is not on your home screen, slide a finger up to show all your apps.
    imageAlt: An Android screen full of apps. The “Settings” icon with a cog is marked.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.5176, w: 0.2384, h: 0.1198 }
  - text: Tap “Network & Internet” or “Connections”, whichever you see.
    altText: Different makes of phone use different words for this. It is usually near the top of the list. Touch that row once.
    imageAlt: The Settings list. “Network & Internet” is marked, at the top.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1982, w: 0.9384, h: 0.0853 }
  - text: Tap “Wi-Fi”.
    altText: Look for a small picture shaped like a fan. Touch the word itself, not any switch beside it. If it is missing, try the row about the internet.
    imageAlt: The network settings. The “Wi-Fi” row is marked, at the top.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.1887, w: 0.9384, h: 0.0879 }
  - text: Tap the name of your Wi-Fi. If there are no names, turn on the switch at the top first.
    altText: The list shows every Wi-Fi nearby, including your neighbours’. Touch the name that matches the label on your internet box.
    imageAlt: A list of Wi-Fi names below a switch. One name is marked as an example.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2274, w: 0.9384, h: 0.0853 }
  - text: Type the Wi-Fi password. Then tap “Connect”.
    altText: Copy it exactly, with the same capital and small letters. It shows as dots to keep it private. If it is refused, you can simply try again.
    imageAlt: A small window asks for the password. “Connect” is marked, below the filled-in box.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.6199, y: 0.4516, w: 0.2467, h: 0.055 }
  - text: Look for “Connected” under your Wi-Fi name.
    altText: The word is small and can take a few seconds to appear. It means that it has worked. There is nothing more to press.
    imageAlt: The Wi-Fi screen. The chosen name is near the top, with “Connected” under it.
    image: step-6.webp
    imageKind: illustration
