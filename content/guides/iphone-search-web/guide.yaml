formatVersion: 1
title: Search the web
organisation: iphone
platform: ios
section: Internet
sortOrder: 51
icon: globe-outline
targetApp: iphone-safari
minutes: 4
summary: Look something up on the internet.
warningText: The first results can be adverts or copycat sites. For your bank’s number, use your card, never a search.
helpText: Staff at your library can look things up with you, usually for free. Or ask someone you trust. To ask about help near you, ring Age UK’s free Advice Line.
helpPhoneNumber: '0800 678 1602'
prerequisites:
  - An iPhone
  - An internet connection
prerequisiteGuides:
  - iphone-join-wifi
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
  - How do I use Safari
  - Look something up on my iPhone
  - How do I look something up
  - My son says just google it
  - How do I get to a website
  - Find information on the web
  - How do I go on the internet
  - browse the web
  - Can I look up the football scores on the internet
  - I’d like to find out about a plant on the web
  - How do I find a web page
  - Which of the search results should I press
  - Visit a website
  - Browse the net
  - Surf the web
  - Look a word up on Google
  - I have been given a www address and want to look at it
counterexampleQueries:
  - Connect to the wifi
  - Search my phone for an app
  - Stop adverts popping up
  - Save a page as a bookmark
  - Close all my tabs
sourceReferences:
  - https://github.com/Fathy24/iphone-rag-chatbot/blob/6382f0abb17684df51ff097ce2f12b52ee622463/data/iphone_user_guide.pdf
  - https://appleinsider.com/articles/21/11/03/samsung-apes-mobile-safaris-most-derided-new-feature
  - https://github.com/316140221/Hugo/tree/6f0b4374b35783fac5e125aca7d553bb95bd7b0e/content/en/tech
steps:
  - text: Go to your home screen and tap “Safari”, the compass.
    altText: Safari is the app that shows websites. Look for a blue compass on white. It is often in the bottom row, without its name.
    imageAlt: An iPhone home screen. The “Safari” icon, a blue compass, is marked in the bottom row.
    branch:
      label: I can’t find it
      guide: iphone-find-app
    image: step-1.webp
    imageKind: illustration
    highlight: { x: 0.2692, y: 0.8649, w: 0.2333, h: 0.0924 }
  - text: Tap the long address bar. It is at the bottom, or on some iPhones at the top.
    altText: It may show the name of the last website that you saw. That does not matter, as your typing replaces it. The keyboard appears when you touch it.
    imageAlt: Safari’s start page. The long address bar near the bottom is marked.
    image: step-2.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.8353, w: 0.9384, h: 0.0568 }
  - text: Type a few words about what you want to find.
    altText: Ordinary words will do, such as scone recipe. Capital letters and exact spelling do not matter. The key with a cross rubs out a mistake.
    imageAlt: The search screen. The bar above the keyboard is marked, with example words typed in.
    image: step-3.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.6208, w: 0.9384, h: 0.0568 }
  - text: Tap “Go”, or the arrow, at the bottom right of the keyboard.
    altText: This key starts the search, and a list of pages appears. You can touch one of the suggestions above the keyboard instead.
    imageAlt: The search screen. The “Go” key is marked, at the bottom right of the keyboard.
    image: step-4.webp
    imageKind: illustration
    highlight: { x: 0.7435, y: 0.8898, w: 0.241, h: 0.0604 }
  - text: Skip any sponsored results, which are adverts. Tap a heading to open its page.
    altText: Each result shows a website’s name and a larger heading. Slide the list upwards to see more. If a page is no use, go back and try another.
    imageAlt: A list of example search results. The second is marked, below a sponsored one.
    image: step-5.webp
    imageKind: illustration
    highlight: { x: 0.0307, y: 0.3701, w: 0.9384, h: 0.1371 }
