- title: Bench slat broken
  description: There is a sharp edge where it snapped.
  location: Riverside Path
  category: other
  priority: low
  reporter: lee
  age: 505h
  history:
    - { after: 20h, by: sam, assign: mika }
    - { after: 96h, by: mika, status: in_progress }
    - { after: 2h, by: mika, status: resolved }
    - { after: 28h, by: lee, status: closed }

- title: Mould on the shower ceiling
  description: Black spots across the far corner.
  location: Willow Hall, Level 1 Bathroom
  category: cleaning
  priority: medium
  reporter: grace
  age: 533h
  history:
    - { after: 4h, by: priya, assign: jo }
    - { after: 21h, by: jo, status: in_progress }
    - { after: 3h, by: jo, status: resolved }
    - { after: 44h, by: priya, status: closed }

- title: Exit sign not lit
  description: Above the doors at the stage end.
  location: Main Building, Great Hall
  category: electrical
  priority: high
  reporter: jo
  age: 560h
  history:
    - { after: 30m, by: sam, assign: mika }
    - { after: 3h, by: mika, status: in_progress }
    - { after: 40m, by: mika, status: resolved }
    - { after: 20h, by: sam, status: closed }

- title: No hot water in the labs
  description: Every tap on this floor runs cold.
  location: Science Block, Chemistry Lab
  category: plumbing
  priority: high
  reporter: tomas
  age: 602h
  history:
    - { after: 25m, by: sam, assign: dana }
    - { after: 1h, by: dana, status: in_progress }
    - { after: 4h, by: dana, status: resolved, text: 'Replaced the heater element.' }
    - { after: 17h, by: tomas, status: closed }

- title: Request for a second monitor
  description: For the enquiries desk.
  location: Main Building, Reception
  category: it
  priority: low
  reporter: amira
  age: 628h
  history:
    - after: 6h
      by: priya
      status: closed
      text: New equipment goes through purchasing. I have sent you the form.

- title: Ceiling tile sagging
  description: It is dry, but bowed in the middle.
  location: Library, Level 1
  category: structural
  priority: low
  reporter: dana
  age: 655h
  history:
    - { after: 8h, by: sam, assign: mika }
    - { after: 72h, by: mika, status: in_progress }
    - { after: 30m, by: mika, status: resolved }
    - { after: 25h, by: dana, status: closed }

- title: Boiler 1 locked out overnight
  description: The panel shows an ignition fault.
  location: Energy Centre, Boiler Room
  category: hvac
  priority: urgent
  reporter: sam
  age: 690h
  history:
    - { after: 2m, by: sam, assign: dana }
    - { after: 15m, by: dana, status: in_progress }
    - after: 2h
      by: dana
      status: resolved
      text: Cleaned the flame sensor and tested five starts.
    - { after: 24h, by: sam, status: closed }

- title: Automatic door opens by itself
  description: It lets cold air into the foyer all day.
  location: Library, Entrance
  category: electrical
  priority: medium
  reporter: lee
  age: 735h
  history:
    - { after: 3h, by: priya, assign: mika }
    - { after: 26h, by: mika, status: in_progress }
    - { after: 1h, by: mika, status: resolved }
    - { after: 21h, by: lee, status: closed }

- title: Locker 42 jammed shut
  description: A member’s bag is inside.
  location: Sports Centre, Changing Rooms
  category: other
  priority: medium
  reporter: grace
  age: 772h
  history:
    - { after: 15m, by: sam, assign: jo }
    - { after: 20m, by: jo, status: in_progress }
    - { after: 15m, by: jo, status: resolved }
    - { after: 1h, by: grace, status: closed }

- title: Oil patch in the loading bay
  description: Left by a delivery van, and slippery.
  location: Dining Hall, Loading Bay
  category: cleaning
  priority: high
  reporter: mika
  age: 820h
  history:
    - { after: 10m, by: priya, assign: jo }
    - { after: 25m, by: jo, status: in_progress }
    - { after: 1h, by: jo, status: resolved }
    - { after: 22h, by: priya, status: closed }

- title: Cistern keeps running
  description: First cubicle. It never stops filling.
  location: Main Building, Level 1 Toilets
  category: plumbing
  priority: low
  reporter: priya
  age: 866h
  history:
    - { after: 5m, by: priya, assign: dana }
    - { after: 52h, by: dana, status: in_progress }
    - { after: 40m, by: dana, status: resolved }
    - { after: 19h, by: priya, status: closed }
