- title: No power to the east wing
  description: Sockets and lights are all off on this side.
  location: Willow Hall, Level 2
  category: electrical
  priority: urgent
  reporter: grace
  age: 197h
  history:
    - { after: 3m, by: sam, assign: mika }
    - { after: 9m, by: mika, status: in_progress }
    - after: 55m
      by: mika
      status: resolved
      text: A faulty heater tripped the breaker. It has been removed.
    - { after: 2h, by: grace, status: closed }

- title: Sink draining very slowly
  description: The prep sink takes ten minutes to empty.
  location: Dining Hall, Kitchen
  category: plumbing
  priority: medium
  reporter: amira
  age: 221h
  history:
    - { after: 2h, by: priya, assign: dana }
    - { after: 19h, by: dana, status: in_progress }
    - { after: 1h, by: dana, status: resolved }
    - { after: 5h, by: amira, status: closed }

- title: Lights off in Willow Hall
  description: Nothing works on our corridor.
  location: Willow Hall, Level 2
  category: electrical
  priority: high
  reporter: tomas
  age: 196h50m
  history:
    - { after: 6m, by: sam, status: closed, text: 'Already reported. Mika is on the way.' }

- title: Office is too hot
  description: It is 27 °C with the thermostat at its lowest.
  location: Main Building, Room 218
  category: hvac
  priority: medium
  reporter: lee
  age: 250h
  source: ai_chat
  history:
    - { after: 3h, by: sam, assign: dana }
    - { after: 25h, by: dana, status: in_progress }
    - { after: 2h, by: dana, status: resolved, text: 'Replaced a stuck valve head.' }
    - { after: 20h, by: lee, status: closed }

- title: Door handle came off
  description: The door can only be opened from inside.
  location: Science Block, Room 108
  category: security
  priority: high
  reporter: tomas
  age: 271h
  history:
    - { after: 20m, by: priya, assign: jo }
    - { after: 35m, by: jo, status: in_progress }
    - { after: 30m, by: jo, status: resolved }
    - { after: 26h, by: priya, status: closed }

- title: Bins overflowing after the open day
  description: All four by the benches.
  location: Main Building, Courtyard
  category: cleaning
  priority: medium
  reporter: sam
  age: 298h
  history:
    - { after: 5m, by: sam, assign: jo }
    - { after: 2h, by: jo, status: in_progress }
    - { after: 45m, by: jo, status: resolved }
    - { after: 3h, by: sam, status: closed }

- title: Gutter overflowing above the entrance
  description: Water pours onto the steps whenever it rains.
  location: Library, Entrance
  category: structural
  priority: medium
  reporter: grace
  age: 340h
  history:
    - { after: 5h, by: sam, assign: mika }
    - { after: 47h, by: mika, status: in_progress }
    - after: 3h
      by: mika
      status: resolved
      text: Cleared leaves from the gutter and downpipe.
    - { after: 30h, by: grace, status: closed }

- title: Microphone cuts out
  description: The lapel microphone drops out near the screen.
  location: Main Building, Lecture Theatre 1
  category: it
  priority: medium
  reporter: lee
  age: 366h
  history:
    - { after: 1h, by: priya, assign: jo }
    - { after: 20h, by: jo, status: in_progress }
    - { after: 1h, by: jo, status: resolved }
    - { after: 22h, by: lee, status: closed }

- title: Burst pipe in the plant room
  description: Water is spreading towards the pump controls.
  location: Sports Centre, Plant Room
  category: plumbing
  priority: urgent
  reporter: mika
  age: 391h
  history:
    - { after: 2m, by: priya, assign: dana }
    - { after: 6m, by: dana, status: in_progress }
    - { after: 160m, by: dana, status: resolved, text: 'Replaced the split section and lagged it.' }
    - { after: 18h, by: priya, status: closed }

- title: Camera shows a black picture
  description: Camera 7, which covers the bike shed.
  location: North Car Park
  category: security
  priority: medium
  reporter: priya
  age: 437h
  history:
    - { after: 10m, by: priya, assign: jo }
    - { after: 30h, by: jo, status: in_progress }
    - { after: 4h, by: jo, status: resolved }
    - { after: 15h, by: priya, status: closed }

- title: Extractor hood very noisy
  description: A grinding sound on the highest speed.
  location: Dining Hall, Kitchen
  category: hvac
  priority: medium
  reporter: amira
  age: 468h
  history:
    - { after: 2h, by: sam, assign: dana }
    - { after: 24h, by: dana, status: in_progress }
    - { after: 50h, by: dana, status: resolved, text: 'Fitted new fan bearings.' }
    - { after: 6h, by: amira, status: closed }
