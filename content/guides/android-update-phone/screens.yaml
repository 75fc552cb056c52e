defaults: { theme: android, device: android }
screens:
  - extends: android-home
    mark: [Settings]
  - extends: android-settings
    mark: [System]
  - header: &header { back: true }
    body:
      - heading: System
      - list:
          - { label: Languages, icon: language }
          - { label: Keyboard, icon: keypad-outline }
          - { label: Date and time, icon: time-outline }
          - { label: Backup, icon: cloud-upload-outline }
      - list:
          - { label: Software update, icon: download-outline }
          - { label: Users, icon: people-outline }
    mark: [Software update]
  - header: *header
    body:
      - hero: { icon: download-outline, label: Software update, detail: Last checked on 2 February }
      - list: [{ label: Android version, value: '16' }, { label: Security update, value: 5 January }]
      - button: Check for updates
    mark: [Check for updates]
  - header: *header
    body:
      - hero: { icon: download-outline, label: Update available }
      - panel: { tone: plain, title: What is new, text: This update fixes faults and improves the security of your phone. }
      - button: Download and install
    mark: [Download and install]
  - header: *header
    body:
      - hero: { icon: download-outline, label: Update downloaded, detail: Restart your phone to finish. }
      - updateProgress: 100
      - button: Restart now
    mark: [Restart now]
  - header: *header
    body:
      - hero: { icon: checkmark-circle-outline, label: Software update }
      - panel: { tone: plain, title: Your system is up to date, text: Last checked today at 10:24 }
      - list: [{ label: Android version, value: '16' }, { label: Security update, value: 5 March }]
    mark: [sample: Your system is up to date]
