screens:
  - extends: gov-state-pension-start
    mark: [Start now]
  - extends: gov-page
    body:
      - heading: What would you like to calculate?
      - radios:
          options:
            - &selected State Pension age - including Pension Credit qualifying age
            - Bus pass age - find out when you’ll get free bus travel
          selected: *selected
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-date-of-birth
    mark: [Day, Month, Year, Continue]
  - extends: gov-page
    body:
      - heading: Are you male or female?
      - radios: { options: [Male, Female, Prefer not to say] }
      - button: Continue
    mark: [control: choices, Continue]
  - extends: gov-page
    body:
      - heading: Information based on your answers
      - panel: { tone: info, title: Your State Pension age, text: You reached it on 14 May 2024. }
      - subheading: Pension Credit
      - text: You may be able to get extra money if your income is low.
      - subheading: Your answers
      - link: Start again
    mark: [Your State Pension age]
