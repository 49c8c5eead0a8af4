- title: Water leaking from ceiling
  description: Dripping steadily through a tile next to the light. I have put a bucket under it and moved the desks.
  location: Science Block, Room 204
  category: plumbing
  priority: high
  reporter: lee
  age: 2h45m
  photos: [ceiling, puddle]
  history:
    - { after: 6m, by: sam, priority: urgent }
    - { after: 1m, by: sam, assign: dana }
    - { after: 14m, by: dana, status: in_progress }
    - after: 35m
      by: dana
      text: A joint has failed on the lab supply upstairs. The water is isolated and the lights in 204 are off.
    - { after: 70m, by: lee, text: 'Thank you. The dripping has nearly stopped.' }

- title: Lift stops short of level 3
  description: There is a step of about 4 cm when the doors open.
  location: Library, Lift
  category: electrical
  priority: urgent
  reporter: grace
  age: 6h30m
  history:
    - { after: 8m, by: priya, assign: mika }
    - { after: 12m, by: mika, status: in_progress }
    - after: 25m
      by: mika
      text: Lift is locked off and signed on every floor. The lift engineer is on the way.

- title: Server room is 29 °C and rising
  description: One of the two cooling units shows fault E4.
  location: Main Building, Server Room
  category: hvac
  priority: high
  reporter: jo
  age: 9h
  history:
    - { after: 15m, by: sam, assign: dana }
    - { after: 20m, by: dana, status: in_progress }
    - after: 90m
      by: dana
      text: The condensate pump has failed. A portable unit is holding the room at 22 °C until the part arrives.

- title: Card reader rejects every pass
  description: It flashes red for staff and students. The door is being opened by hand.
  location: Sports Centre, Main Entrance
  category: security
  priority: high
  reporter: tomas
  age: 19h
  source: ai_chat
  history:
    - { after: 30m, by: priya, assign: jo }
    - { after: 1h, by: jo, status: in_progress }
    - after: 16h
      by: jo
      text: The controller lost its settings after the power dip. I am reloading them now.

- title: Valve dripping on boiler 2 return
  description: About one drop a second, with green staining round the joint.
  location: Energy Centre, Boiler Room
  category: plumbing
  priority: medium
  reporter: dana
  age: 31h
  photos: [pipe]
  history:
    - { after: 2h, by: sam, assign: dana }
    - { after: 3h, by: dana, status: in_progress }
    - { after: 20m, by: dana, text: 'A new 28 mm valve is on order.' }

- title: Crack above the office door
  description: It runs up from the corner of the frame and looks longer than it did last month.
  location: Main Building, Room 218
  category: structural
  priority: medium
  reporter: amira
  age: 118h
  photos: [crack]
  history:
    - { after: 4h, by: sam, assign: mika }
    - { after: 22h, by: mika, status: in_progress }
    - after: 1h
      by: mika
      text: I have fitted a gauge to see whether it is still moving before we fill it.

- title: Fume cupboard airflow alarm
  description: Cupboard 3 alarms with the sash at working height.
  location: Science Block, Chemistry Lab
  category: hvac
  priority: high
  reporter: tomas
  age: 50h
  history:
    - { after: 45m, by: priya, assign: dana }
    - { after: 2h, by: dana, status: in_progress }
    - { after: 3h, by: dana, status: resolved, text: 'Tightened the fan belt.' }
    - after: 18h
      by: tomas
      status: in_progress
      text: It alarmed again during this morning’s practical.
    - { after: 2h, by: dana, text: 'The belt is worn through. I will fit a new one.' }

- title: Carpet stained after a coffee spill
  description: A large patch in front of the issue desk.
  location: Library, Ground Floor
  category: cleaning
  priority: low
  reporter: grace
  age: 47h
  history:
    - { after: 6h, by: priya, assign: jo }
    - { after: 20h, by: jo, status: in_progress }

- title: Emergency light fails its test
  description: It goes out after ten seconds on battery.
  location: Willow Hall, Level 1 Corridor
  category: electrical
  priority: medium
  reporter: mika
  age: 58h
  history:
    - { after: 1h, by: sam, assign: mika }
    - { after: 28h, by: mika, status: in_progress }

- title: Showers run cold after a few minutes
  description: Worst at about eight in the morning.
  location: Sports Centre, Changing Rooms
  category: plumbing
  priority: medium
  reporter: lee
  age: 66h
  history:
    - { after: 3h, by: sam, assign: dana }
    - { after: 24h, by: dana, status: in_progress }
    - { after: 2h, by: dana, text: 'The mixing valve is scaled up. It is soaking overnight.' }

- title: Barrier arm stays up
  description: Cars are driving in without a permit.
  location: North Car Park
  category: security
  priority: medium
  reporter: sam
  age: 40h
  history:
    - { after: 5m, by: sam, assign: jo }
    - { after: 19h, by: jo, status: in_progress }

- title: Handrail loose on the ramp
  description: The middle post moves when you lean on it.
  location: Dining Hall, Entrance
  category: structural
  priority: high
  reporter: priya
  age: 15h
  history:
    - { after: 5m, by: priya, assign: mika }
    - { after: 11h, by: mika, status: in_progress }
