order: 32
topic: law
icon: shield-half-outline
itemIds:
  - read-before-signing
  - loan-notes-and-guarantees
  - record-key-conversations
  - photograph-scene-evidence
  - legal-claim-deadlines
  - apply-legal-aid
  - pursue-grievances-lawfully
  - claim-compensation-without-threats
  - get-police-report-receipt
  - track-paperwork-and-deadlines
  - call-police-avoid-fighting
  - self-defense-limits
  - stay-clear-of-fights
  - safety-first-in-robbery
  - guard-drinks-when-out
  - sexual-assault-first-steps
  - respond-to-online-abuse
  - get-lawyer-when-accused
  - respond-to-false-accusations
  - time-injury-assessment
  - rescuer-injury-compensation
zh-Hans:
  title: 纠纷与报警
en:
  title: Disputes and the police
