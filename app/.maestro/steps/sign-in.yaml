# Sends the sign-in form of a fresh install. Needs EVENT_CODE, BIB and NAME.
appId: app.lanterne
---
- launchApp:
    clearState: true
    permissions:
      all: allow
- tapOn:
    id: field-eventCode
- inputText: ${EVENT_CODE}
- tapOn:
    id: field-bib
- inputText: ${BIB}
- tapOn:
    id: field-name
- inputText: ${NAME}
- scrollUntilVisible:
    element: Sign in
- tapOn: Sign in
