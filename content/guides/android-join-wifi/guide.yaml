formatVersion: 1
title: Join Wi-Fi
organisation: android-phones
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
  - An Android phone that is not a Samsung
  - The Wi-Fi name and password, often on a label on the internet box
completionText: It has worked when you see “Connected” under the Wi-Fi name. Your phone should now join it by itself whenever you are nearby.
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
  - The cafe gave me a wifi password
  - Web pages will not load on my Motorola
  - Android wifi settings
  - There is free wifi on the train and I would like to use it
  - The care home has its own wireless for residents
  - It asks for a network key
  - Link my mobile to the box in the hall
  - We have moved house and the phone needs the new internet
  - Use the hotel’s wifi
  - Get on the internet at my son’s house
  - Log on to the free wifi in the café
  - The cafe has given me a password for their internet
  - Turn the wifi on
counterexampleQueries:
  - Pay my broadband bill
  - Connect my hearing aids by Bluetooth
  - Look something up on the internet
  - Join a Zoom meeting
  - My internet is very slow
  - Set up roaming for my holiday
  - Set up Alexa
  - How do I turn the wifi off
  - The router keeps dropping out
  - The wifi does not reach the bedroom
  - Join a choir or a club
  - Turn off the wifi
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
  - text: Tap “Wi-Fi”. If it is not there, tap the row about the internet.
    altText: Look for a small picture shaped like a fan. Touch the word itself, not any switch beside it. A list of names opens.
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
    imageAlt: A small window asks for the password. The password box and “Connect” are marked.
    passwordWarning: true
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.1333, y: 0.3433, w: 0.7333, h: 0.1633 }
  - text: Look for “Connected” under your Wi-Fi name.
    altText: The word is small and can take a few seconds to appear. It means that it has worked. There is nothing more to press.
    imageAlt: The Wi-Fi screen. The chosen name is marked, with “Connected” under it.
    image: step-6.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.2274, w: 0.9384, h: 0.0879 }
