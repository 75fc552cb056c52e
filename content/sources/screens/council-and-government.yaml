state-pension-start:
  body:
    - heading: Check your State Pension age
    - text: 'Find out when you can get:'
    - bullets: [your State Pension, Pension Credit, free bus travel]
    - button: Start now

state-pension-date-of-birth:
  body:
    - heading: What is your date of birth?
    - fieldRow:
        - { label: Day, value: '14' }
        - { label: Month, value: '5' }
        - { label: Year, value: '1958' }
    - button: Continue
