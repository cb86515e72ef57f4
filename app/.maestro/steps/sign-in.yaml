# Sends the sign-in form of a fresh install. Needs EVENT_CODE, BIB and NAME.
appId: app.lanterne
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn:
    id: field-eventCode
# The keyboard covers the rest of the form. Its return key moves to the next field, then sends.
- inputText: ${EVENT_CODE}
- pressKey: Enter
- inputText: ${BIB}
- pressKey: Enter
- inputText: ${NAME}
- pressKey: Enter
