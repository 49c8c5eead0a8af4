- title: Smell of gas near the kitchen ovens
  description: Strongest by the left-hand range. We have turned the ovens off, opened the doors and moved everyone out.
  location: Dining Hall, Kitchen
  category: hvac
  priority: urgent
  reporter: amira
  age: 9m

- title: Socket scorched and warm to the touch
  description: The right-hand outlet by the study desks has black marks. I unplugged the lamp and taped a note over it.
  location: Library, Level 2
  category: electrical
  priority: high
  reporter: lee
  age: 52m
  photos: [socket]

- title: Projector shows no signal
  description: Tried two laptops on the HDMI lead. There is a lecture here at 9 tomorrow.
  location: Main Building, Lecture Theatre 1
  category: it
  priority: medium
  reporter: tomas
  age: 2h20m
  source: ai_chat
  history:
    - { after: 25m, by: priya, assign: jo }
    - { after: 10m, by: priya, priority: high }

- title: Soap dispensers empty
  description: All three in the changing room.
  location: Sports Centre, Changing Rooms
  category: cleaning
  priority: low
  reporter: grace
  age: 5h

- title: Fire door does not close fully
  description: It stops about 5 cm short of the frame unless you pull it.
  location: Science Block, East Stairwell
  category: security
  priority: high
  reporter: dana
  age: 7h
  history:
    - { after: 40m, by: sam, assign: mika }

- title: Radiator cold in seminar room
  description: The valve is fully open and the pipe below it is hot.
  location: Main Building, Room 112
  category: hvac
  priority: medium
  reporter: lee
  age: 21h
  history:
    - { after: 3h, by: sam, assign: dana }
    - { after: 16h, by: dana, text: 'I can look at this after the leak in the Science Block.' }

- title: Pothole at the car park entrance
  description: About 40 cm across and getting deeper. Cyclists are swerving round it.
  location: North Car Park
  category: structural
  priority: medium
  reporter: sam
  age: 28h

- title: Tap will not turn off completely
  description: Second basin from the door. A steady trickle.
  location: Library, Ground Floor Toilets
  category: plumbing
  priority: medium
  reporter: amira
  age: 44h
  history:
    - { after: 5h, by: priya, assign: dana }

- title: Wi-Fi drops every few minutes
  description: Affects everyone at the window end of the room.
  location: Willow Hall, Common Room
  category: it
  priority: medium
  reporter: grace
  age: 53h
  source: ai_chat

- title: Wasps nesting above the bin store
  description: They are going in and out under the roof edge.
  location: Dining Hall, Loading Bay
  category: other
  priority: medium
  reporter: mika
  age: 98h
  history:
    - { after: 20h, by: priya, text: 'I have asked the pest control contractor for a date.' }

- title: Blind cord snapped
  description: The blind is stuck halfway down.
  location: Main Building, Room 305
  category: other
  priority: low
  reporter: tomas
  age: 121h

- title: Two lights out along the footpath
  description: The stretch between the bike shed and the gate is very dark after five.
  location: Riverside Path
  category: electrical
  priority: medium
  reporter: priya
  age: 140h
  history:
    - { after: 2h, by: priya, assign: mika }
    - after: 26h
      by: mika
      text: These need the access platform, which is booked until next week.

- title: Graffiti on the bike shed
  description: Spray paint on the side facing the road.
  location: North Car Park
  category: cleaning
  priority: low
  reporter: jo
  age: 150h

- title: Whiteboard coming away from the wall
  description: The top left fixing has pulled out.
  location: Science Block, Room 108
  category: structural
  priority: low
  reporter: lee
  age: 76h
