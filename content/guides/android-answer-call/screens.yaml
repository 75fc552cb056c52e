defaults: { theme: android, device: android }
screens:
  - body: [caller: { name: Susan, detail: Mobile 07700 900789, initials: S }]
    footer: [answerSwipe: { direction: up, hint: Swipe up to answer }]
    mark: [control: answer-swipe]
  - extends: android-settings
    footer:
      - callBanner:
          caller: { name: Susan, detail: Incoming call, initials: S }
          controls:
            - { label: Decline, action: end }
            - { label: Answer, action: answer }
    mark: [Answer]
  - extends: calls-android-in-call
    body: [caller: { name: Susan, detail: '00:02', initials: S }]
    mark: [control: caller]
  - extends: calls-android-in-call
    body: [caller: { name: Susan, detail: '04:37', initials: S }]
    mark: [control: end]
