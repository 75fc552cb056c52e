defaults: { theme: call, device: samsung }
screens:
  - body: [caller: { name: Susan, detail: Mobile 07700 900789, initials: S }]
    footer:
      - answerSwipe: { direction: right, hasDeclineButton: true }
      - text: Send message
    mark: [control: answer-swipe]
  - extends: samsung-settings
    footer:
      - callBanner:
          caller: { name: Susan, detail: Incoming call, initials: S }
          controls: [action: answer, action: end]
    mark: [control: answer]
  - extends: calls-samsung-in-call
    body: [caller: { name: Susan, detail: '00:02', initials: S }]
    mark: [control: caller]
  - extends: calls-samsung-in-call
    body: [caller: { name: Susan, detail: '04:37', initials: S }]
    mark: [control: end]
