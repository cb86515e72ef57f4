appId: app.lanterne
name: A wrong name is refused, and the right one stays signed in
---
- runFlow:
    file: steps/sign-in.yaml
    env:
      NAME: Not On The Roster
- assertVisible: Bib/name not found

- runFlow: steps/start-tracking.yaml
- stopApp
- launchApp
- assertVisible: Tracking on
- assertNotVisible: Event code
