defaults: { theme: call }
screens:
  - body: [caller: { name: Susan, detail: mobile }]
    footer: [answerSlider: slide to answer]
    mark: [slide to answer]
  - extends: iphone-settings
    footer:
      - callBanner:
          caller: { name: Susan, detail: mobile, initials: S }
          controls: [action: end, action: answer]
    mark: [control: answer]
  - extends: calls-iphone-in-call
    body: [caller: { name: Susan, detail: '00:02' }]
    mark: [control: caller]
  - extends: calls-iphone-in-call
    body: [caller: { name: Susan, detail: '04:37' }]
    mark: [sample: End]
