appId: app.lanterne
name: A tap on "Need help" does nothing, and a hold reaches HQ
---
- runFlow: steps/start-tracking.yaml
- tapOn:
    id: help-button
- assertNotVisible: Not sent yet|Help request sent|Seen by HQ

# Maestro holds for 3 seconds.
- longPressOn:
    id: help-button
- assertVisible: Help request sent|Seen by HQ
