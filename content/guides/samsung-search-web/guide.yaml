formatVersion: 1
title: Search the web
organisation: samsung
platform: android
section: Internet
sortOrder: 51
icon: globe-outline
targetApp: samsung-internet
minutes: 4
summary: Look something up on the internet.
warningText: The first results can be adverts or copycat sites. For your bank’s number, use your card, never a search.
helpText: Staff at your library can look things up with you, usually for free. Or ask someone you trust. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - A Samsung phone
  - An internet connection
prerequisiteGuides:
  - samsung-join-wifi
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
  - Use the Internet app on my Samsung
  - Google something on my Galaxy
  - search the internet
  - Where do I type a question for the internet
  - I want to look up the opening times of a shop
  - The letter says visit our website
  - use a search engine
  - I want to read about my old regiment online
  - They said all the details are online
  - I have never searched for anything
  - The radio said to search online for it
  - I want to research my family history on Google
  - Type in a www address
  - How do I use Google
  - Find out about something on the internet
  - Can I google it on this phone
  - Search Google for a recipe
counterexampleQueries:
  - Clear my search history
  - I have forgotten my Google password
  - Get directions on Google Maps
  - Search for my lost phone
  - Fill in a form on a website
sourceReferences:
  - https://github.com/enzoribeirodev/riza/blob/a23cdef356cc05dd98d2bf45197f43176fa1152b/data/raw/galaxy_z_flip_7.pdf
steps:
  - text: Find “Internet” among your apps and tap it.
    altText: This is the app that shows websites. Look for a white planet on violet, often in the bottom row. If it is not there, slide a finger up to show all your apps.
    imageAlt: The Samsung Apps screen. The violet “Internet” icon is marked, in the top row.
    branch:
      label: I have Chrome instead
      guide: android-search-web
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.4974, y: 0.1327, w: 0.2384, h: 0.1198 }
  - text: Tap the long address bar at the top. If it is hidden, slide the page down a little.
    altText: It may show the name of the last website that you saw. That does not matter, as your typing replaces it. The keyboard appears when you touch it.
    imageAlt: The Internet app’s start page. The long address bar at the top is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0639 }
  - text: Type a few words about what you want to find.
    altText: Ordinary words will do, such as scone recipe. Capital letters and exact spelling do not matter. The key with a cross rubs out a mistake.
    imageAlt: The search screen. The bar at the top is marked, with example words typed in.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.0639, w: 0.9384, h: 0.0639 }
  - text: Tap “Go” on the keyboard.
    altText: It is usually the bottom right key. It starts the search, and a list of pages appears.
    imageAlt: The search screen. The “Go” key is marked, at the bottom right of the keyboard.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.7435, y: 0.8732, w: 0.241, h: 0.0604 }
  - text: Skip any sponsored results, which are adverts. Tap a heading to open its page.
    altText: Each result shows a website’s name and a larger heading. Slide the list upwards to see more. If a page is no use, go back and try another.
    imageAlt: A list of example search results. The second is marked, below a sponsored one.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3559, w: 0.9384, h: 0.1371 }
