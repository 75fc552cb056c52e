defaults: { theme: samsung, device: samsung }
screens:
  - extends: samsung-apps
    mark: [Settings]
  - extends: samsung-settings-end
    mark: [Software update]
  - header: &header { title: Software update, back: true }
    body:
      - list:
          - { label: Download and install, detail: Last checked on 2 February }
          - { label: Auto download, detail: Using Wi-Fi only }
      - list: [{ label: Last update, detail: Installed on 5 January }]
    mark: [Download and install]
  - header: *header
    body:
      - hero: { icon: sync, label: Update ready to install }
      - panel: { tone: plain, title: What is new, text: This update fixes faults and improves the security of your phone. }
      - list: [{ label: Android version, value: '16' }, { label: Security update, value: 5 March }]
      - panel: { tone: plain, title: Before you install, text: 'You cannot use your phone during the update, even for emergency calls.' }
    footer:
      - button: { label: Schedule install, variant: secondary }
      - button: Install now
    mark: [Install now]
  - theme: boot
    body: [spacer: 210, hero: { icon: sync, label: Installing update }, updateProgress: 40]
    mark: [control: progress]
  - header: *header
    body:
      - spacer: 40
      - panel: { tone: plain, title: Your software is up to date., text: Last checked today at 10:24 }
      - caption: Update information
      - list: [{ label: Android version, value: '16' }, { label: Security update, value: 5 March }]
    mark: [Your software is up to date.]
