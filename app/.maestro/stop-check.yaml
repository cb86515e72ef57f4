# Switch auto-lock off. Leave the phone still, over 500 m from the start and away from any aid station.
appId: app.lanterne
name: A still phone asks, and "I'm OK" returns it to tracking
---
- runFlow: steps/start-tracking.yaml
- extendedWaitUntil:
    visible: 'Stopped – are you OK\?'
    # The default stop threshold of 5 minutes, and 2 to spare.
    timeout: 420000
- tapOn:
    id: ok-button
- assertVisible: Tracking on
