name: Riverside Campus
# Ofcom reserves 020 7946 0000 to 0999 for fiction.
emergencyNumber: 020 7946 0123
members:
  - { login: sam, name: Sam Reyes, role: supervisor }
  - { login: priya, name: Priya Nair, role: supervisor }
  - { login: dana, name: Dana Okafor, role: technician }
  - { login: mika, name: Mika Kowalski, role: technician }
  - { login: jo, name: Jo Bennett, role: technician }
  - { login: lee, name: Lee Tran, role: reporter }
  - { login: amira, name: Amira Haddad, role: reporter }
  - { login: tomas, name: Tomás Ferreira, role: reporter }
  - { login: grace, name: Grace Whitfield, role: reporter }
