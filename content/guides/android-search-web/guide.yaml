formatVersion: 1
title: Search the web
organisation: android-phones
platform: android
section: Internet
sortOrder: 51
icon: globe-outline
targetApp: android-chrome
minutes: 4
summary: Look something up on the internet.
warningText: The first results can be adverts or copycat sites. For your bank’s number, use your card, never a search.
helpText: Staff at your library can look things up with you, usually for free. Or ask someone you trust. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An Android phone with Chrome
  - An internet connection
prerequisiteGuides:
  - android-join-wifi
completionText: The page that you chose should now be open. To look up something else, tap the address bar again and type new words.
keywords:
  - Google
  - internet
  - look up
  - browser
  - website
  - Safari
  - Chrome
  - search online
exampleQueries:
  - How do I search in Chrome
  - Android web browser
  - How do I google something
  - I want to find a recipe online
  - open the browser
  - I have a web address and don’t know where to put it
  - I would like to look up a crossword answer
  - Where do I type www
  - What is the address bar
  - surf the net
  - Look up who was in that film
  - do an internet search
  - Google a question
  - Find information online
  - Open a web page
  - I want to look something up
  - Where do you type a question to find something out
counterexampleQueries:
  - My internet is not working
  - Search for an old email
  - Make my own website
  - Order my shopping online
  - Accept or refuse cookies
  - Sell things on eBay
sourceReferences:
  - https://github.com/SmartSassTech/SmartSassTech/blob/2c51c1c7fb75829d366d4b582f05acb8db983961/KnowledgeBase/articles/browser-basics.md
  - http://www.hardwarezone.com/tech-news-chrome-finally-appears-android
  - https://github.com/LunarEclipseCode/engrc-3500-team2/tree/e4fa768a562d19b48b837a23a5e8458c2d02f4d8/content
steps:
  - text: Find “Chrome” among your apps and tap it.
    altText: Chrome is the app that shows websites. Look for a red, yellow and green circle with a blue centre. If it is not on your home screen, slide a finger up to show all your apps.
    imageAlt: The list of all apps. The round “Chrome” icon is marked, in the top row.
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.7307, y: 0.1398, w: 0.2384, h: 0.1198 }
  - text: Tap the long address bar at the top.
    altText: It may show the name of the last website that you saw. That does not matter, as your typing replaces it. The keyboard appears when you touch it.
    imageAlt: Chrome’s start page. The long address bar at the top is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0639 }
  - text: Type a few words about what you want to find.
    altText: Ordinary words will do, such as scone recipe. Capital letters and exact spelling do not matter. The key with a cross rubs out a mistake.
    imageAlt: The search screen. The bar at the top is marked, with example words typed in.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0639 }
  - text: Tap the keyboard’s search key, usually at the bottom right.
    altText: The key may show a magnifying glass, an arrow or a short word. It starts the search, and a list of pages appears.
    imageAlt: The search screen. The key at the bottom right of the keyboard is marked.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.8384, y: 0.8898, w: 0.1461, h: 0.0604 }
  - text: Skip any sponsored results, which are adverts. Tap a heading to open its page.
    altText: Each result shows a website’s name and a larger heading. Slide the list upwards to see more. If a page is no use, go back and try another.
    imageAlt: A list of example search results. The second is marked, below a sponsored one.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3559, w: 0.9384, h: 0.1371 }
