# Each scene is 100 units wide and 75 high. photo.go defines the fields of a shape.
ceiling:
  - { box: [0, 0, 100, 75], color: 0xcfcbc0 }
  - { line: [[84, 12]], radius: 10, blur: 70, color: 0xf6f4ec }
  - { line: [[40, 36], [52, 40], [46, 48]], radius: 14, blur: 2, color: 0xa9824a, opacity: 0.7 }
  - { line: [[40, 36], [52, 40], [46, 48]], radius: 10, blur: 4, color: 0xdcc79a }
  - { line: [[44, 39], [48, 43]], radius: 3, blur: 7, color: 0x7a5628, opacity: 0.85 }
  - { line: [[-5, 20], [105, 24], [105, 62], [-5, 60]], radius: 0.7, color: 0x9c9a93 }
  - { line: [[24, -5], [20, 80], [72, 80], [68, -5]], radius: 0.7, color: 0x9c9a93 }
  - { box: [75, -2, 98, 17], radius: 0.5, blur: 3, color: 0xffffff }
  - { line: [[46, 43], [46, 46]], radius: 0.9, color: 0xd8ecf4 }
puddle:
  - { box: [0, 0, 100, 75], color: 0x7d858c }
  - { box: [0, 0, 100, 24], color: 0xd9d5c9 }
  - { box: [0, 22, 100, 27], color: 0x474d54 }
  - { line: [[28, 60], [66, 56], [74, 63], [44, 65]], radius: 6, blur: 0.6, color: 0x55697a }
  - { line: [[68, 60], [76, 62]], radius: 0.4, blur: 2, color: 0xdbe9f2, opacity: 0.8 }
  - { line: [[42, 58], [58, 58]], radius: 2, blur: 4, color: 0x20262c, opacity: 0.6 }
  - { box: [41, 33, 57, 55], radius: 3, color: 0xe2b01c }
  - { line: [[43, 36], [43, 54]], radius: 0.5, blur: 3, color: 0xffe27a, opacity: 0.8 }
  - { line: [[39, 31], [59, 31]], radius: 2.6, color: 0xf2c637 }
  - { line: [[39.5, 31], [58.5, 31]], radius: 1.3, color: 0x8a6a0e }
pipe:
  - { box: [0, 0, 100, 75], color: 0x5d646b }
  - { line: [[40, 20]], radius: 10, blur: 65, color: 0xa4aaaf }
  - { line: [[50, 42], [51, 80]], radius: 4, blur: 7, color: 0x39424a, opacity: 0.7 }
  - { line: [[-5, 38], [105, 38]], radius: 3, blur: 5, color: 0x23282d, opacity: 0.5 }
  - { line: [[-5, 32], [105, 32]], radius: 4.5, color: 0xa85a2c }
  - { line: [[-5, 30], [105, 30]], radius: 0.3, blur: 2.4, color: 0xf3b184 }
  - { box: [41, 26.5, 59, 37.5], radius: 1.2, color: 0xb3923a }
  - { line: [[42, 29], [58, 29]], radius: 0.3, blur: 2.2, color: 0xf3e09a }
  - { line: [[50, 26], [50, 18]], radius: 1.6, color: 0x8f8f8f }
  - { line: [[49, 17], [72, 14]], radius: 1.9, color: 0xc62828 }
  - { line: [[47, 38], [54, 38]], radius: 1, blur: 2, color: 0x63b5a0, opacity: 0.85 }
  - { line: [[50, 40], [50, 44]], radius: 0.9, color: 0xcfe8f5 }
  - { line: [[50, 54], [50, 55.5]], radius: 1.1, color: 0xcfe8f5 }
socket:
  - { box: [0, 0, 100, 75], color: 0xa9b4b8 }
  - { line: [[30, 15]], radius: 10, blur: 75, color: 0xdde4e4 }
  - { box: [25, 27, 77, 55], radius: 1, blur: 4, color: 0x30383c, opacity: 0.45 }
  - { box: [24, 24, 76, 52], radius: 2, color: 0xf6f5ef }
  - { line: [[64, 42], [66, 24]], radius: 2, blur: 11, color: 0x6b4420, opacity: 0.75 }
  - { line: [[67, 44], [66, 39]], radius: 1, blur: 5, color: 0x17110c, opacity: 0.9 }
  - { box: [35.2, 32, 36.8, 37], color: 0x1d1d1d }
  - { box: [29, 43, 33, 44.6], color: 0x1d1d1d }
  - { box: [39, 43, 43, 44.6], color: 0x1d1d1d }
  - { box: [63.2, 32, 64.8, 37], color: 0x0a0a0a }
  - { box: [57, 43, 61, 44.6], color: 0x0a0a0a }
  - { box: [67, 43, 71, 44.6], color: 0x0a0a0a }
  - { box: [46, 28, 54, 34], radius: 0.6, color: 0xd4d2c8 }
crack:
  - { box: [0, 0, 100, 75], color: 0xbfb39c }
  - { line: [[70, 18]], radius: 12, blur: 70, color: 0xeee6d3 }
  - {
      line: [[30, 48], [45, 34], [58, 26], [76, 4]],
      radius: 1,
      blur: 6,
      color: 0x8d8068,
      opacity: 0.3,
    }
  - {
      line: [[30, 48], [37, 44], [39, 38], [47, 35], [50, 28], [58, 26]],
      radius: 0.45,
      color: 0x3c342a,
    }
  - { line: [[58, 26], [62, 17], [69, 14], [72, 7], [79, 2]], radius: 0.2, color: 0x4a4034 }
  - { line: [[47, 35], [54, 37], [59, 35], [66, 39]], radius: 0.08, color: 0x5c5142 }
  - { box: [-2, 48, 30, 80], radius: 0.4, color: 0xf4f2ec }
  - { box: [-2, 53, 25, 80], color: 0x7b5434 }
