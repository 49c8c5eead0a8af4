- title: Toilet blocked and close to overflowing
  description: End cubicle. I have put an out-of-order sign on the door.
  location: Main Building, Level 1 Toilets
  category: plumbing
  priority: high
  reporter: lee
  age: 8h
  history:
    - { after: 20m, by: sam, assign: dana }
    - { after: 30m, by: dana, status: in_progress }
    - after: 45m
      by: dana
      status: resolved
      text: Cleared and flushed several times. The cubicle is open again.

- title: Lights flickering over the reading desks
  description: Two panels. People are moving away because of it.
  location: Library, Level 1
  category: electrical
  priority: medium
  reporter: grace
  age: 27h
  source: ai_chat
  history:
    - { after: 2h, by: priya, assign: mika }
    - { after: 21h, by: mika, status: in_progress }
    - { after: 150m, by: mika, status: resolved, text: 'Replaced both drivers.' }

- title: Broken glass by the side entrance
  description: Several bottles, spread across the path.
  location: Willow Hall, Entrance
  category: cleaning
  priority: high
  reporter: amira
  age: 30h
  history:
    - { after: 12m, by: priya, assign: jo }
    - { after: 10m, by: jo, status: in_progress }
    - { after: 25m, by: jo, status: resolved }

- title: Printer jams on every job
  description: The paper creases as it leaves tray 2.
  location: Main Building, Reception
  category: it
  priority: low
  reporter: sam
  age: 73h
  history:
    - { after: 10m, by: sam, assign: jo }
    - { after: 26h, by: jo, status: in_progress }
    - { after: 1h, by: jo, status: resolved, text: 'Fitted a new pickup roller.' }

- title: Walk-in fridge reads 9 °C
  description: It should be below 5. We are moving stock to the other fridge.
  location: Dining Hall, Kitchen
  category: hvac
  priority: urgent
  reporter: amira
  age: 55h
  history:
    - { after: 4m, by: sam, assign: dana }
    - { after: 11m, by: dana, status: in_progress }
    - after: 95m
      by: dana
      status: resolved
      text: The evaporator had iced up. I defrosted it and replaced the door seal. Now at 3 °C.
    - { after: 3h, by: amira, text: 'Still at 3 °C. Thank you for coming so quickly.' }

- title: Window will not lock
  description: The handle turns without catching. This is a ground-floor room.
  location: Science Block, Room 012
  category: security
  priority: high
  reporter: tomas
  age: 80h
  history:
    - { after: 1h, by: priya, assign: mika }
    - { after: 2h, by: mika, status: in_progress }
    - { after: 50m, by: mika, status: resolved }

- title: Hand dryer not working
  description: No sound and no light.
  location: Sports Centre, Toilets
  category: electrical
  priority: low
  reporter: lee
  age: 126h
  history:
    - { after: 7h, by: sam, assign: mika }
    - { after: 48h, by: mika, status: in_progress }
    - { after: 35m, by: mika, status: resolved, text: 'The fuse had blown. Replaced and tested.' }

- title: Air handling unit rattling
  description: Loud enough to hear in the back rows.
  location: Main Building, Lecture Theatre 2
  category: hvac
  priority: medium
  reporter: priya
  age: 104h
  history:
    - { after: 5m, by: priya, assign: dana }
    - { after: 27h, by: dana, status: in_progress }
    - { after: 2h, by: dana, status: resolved, text: 'An access panel was loose.' }

- title: Floor tile lifting by the tills
  description: One corner catches the trolleys.
  location: Dining Hall, Servery
  category: structural
  priority: medium
  reporter: dana
  age: 146h
  history:
    - { after: 3h, by: sam, assign: mika }
    - { after: 40h, by: mika, status: in_progress }
    - { after: 5h, by: mika, status: resolved }

- title: Water fountain has low pressure
  description: It takes a minute to fill a bottle.
  location: Sports Centre, Gym
  category: plumbing
  priority: low
  reporter: jo
  age: 172h
  history:
    - { after: 9h, by: priya, assign: dana }
    - { after: 70h, by: dana, status: in_progress }
    - { after: 30m, by: dana, status: resolved, text: 'Changed the filter.' }

- title: Clock is twenty minutes slow
  description: Exams start in this room next week.
  location: Main Building, Great Hall
  category: other
  priority: low
  reporter: grace
  age: 131h
  history:
    - { after: 5h, by: sam, assign: jo }
    - { after: 22h, by: jo, status: in_progress }
    - { after: 15m, by: jo, status: resolved }

- title: Network socket dead at desk 14
  description: The same cable works at the next desk.
  location: Library, Level 2
  category: it
  priority: medium
  reporter: mika
  age: 165h
  history:
    - { after: 4h, by: priya, assign: jo }
    - { after: 23h, by: jo, status: in_progress }
    - { after: 40m, by: jo, status: resolved }
