# From a fresh install to "Tracking on", for an adult in an event that is under way.
appId: app.lanterne
---
- runFlow: sign-in.yaml
- scrollUntilVisible:
    element: Agree and allow location
- tapOn: Agree and allow location
- extendedWaitUntil:
    visible: Tracking on
    timeout: 60000
