// Made from assets/pieces by `npm run pieces`. Do not edit.
export const BUNDLED_PIECES = [
  {
    "id": "ensemble-bach-air",
    "title": "Air from Orchestral Suite No. 3",
    "composer": "Johann Sebastian Bach",
    "opus": "BWV 1068",
    "source": "bundled",
    "kind": "ensemble",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "guitar"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin I",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P2",
        "name": "Violin II",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P3",
        "name": "Viola",
        "plays": {
          "viola": 0
        }
      },
      {
        "partId": "P4",
        "name": "Cello",
        "plays": {
          "cello": 0
        }
      }
    ],
    "isEnsemble": true
  },
  {
    "id": "ensemble-haydn-emperor",
    "title": "Emperor Quartet, theme of the second movement",
    "composer": "Joseph Haydn",
    "opus": "op. 76 no. 3",
    "source": "bundled",
    "kind": "ensemble",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 2,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin I",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P2",
        "name": "Violin II",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P3",
        "name": "Viola",
        "plays": {
          "viola": 0
        }
      },
      {
        "partId": "P4",
        "name": "Cello",
        "plays": {
          "cello": 0,
          "doubleBass": -12
        }
      }
    ],
    "isEnsemble": true
  },
  {
    "id": "ensemble-mozart-nachtmusik-allegro",
    "title": "Eine kleine Nachtmusik, first movement (opening)",
    "composer": "Wolfgang Amadeus Mozart",
    "opus": "K. 525",
    "source": "bundled",
    "kind": "ensemble",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 4,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin I",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P2",
        "name": "Violin II",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P3",
        "name": "Viola",
        "plays": {
          "viola": 0
        }
      },
      {
        "partId": "P4",
        "name": "Cello",
        "plays": {
          "cello": 0,
          "doubleBass": -12
        }
      }
    ],
    "isEnsemble": true
  },
  {
    "id": "ensemble-mozart-nachtmusik-minuet",
    "title": "Eine kleine Nachtmusik, Minuet",
    "composer": "Wolfgang Amadeus Mozart",
    "opus": "K. 525",
    "source": "bundled",
    "kind": "ensemble",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin I",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P2",
        "name": "Violin II",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P3",
        "name": "Viola",
        "plays": {
          "viola": 0
        }
      },
      {
        "partId": "P4",
        "name": "Cello",
        "plays": {
          "cello": 0,
          "doubleBass": -12
        }
      }
    ],
    "isEnsemble": true
  },
  {
    "id": "ensemble-ode-to-joy",
    "title": "Ode to Joy, in four parts",
    "composer": "Ludwig van Beethoven",
    "opus": "from op. 125",
    "source": "bundled",
    "kind": "ensemble",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 1,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin I",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P2",
        "name": "Violin II",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P3",
        "name": "Viola",
        "plays": {
          "viola": 0
        }
      },
      {
        "partId": "P4",
        "name": "Cello",
        "plays": {
          "cello": 0,
          "doubleBass": -12
        }
      }
    ],
    "isEnsemble": true
  },
  {
    "id": "ensemble-pachelbel-canon",
    "title": "Canon in D (opening)",
    "composer": "Johann Pachelbel",
    "opus": "P. 37",
    "source": "bundled",
    "kind": "ensemble",
    "instrumentKinds": [
      "violin",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin I",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P2",
        "name": "Violin II",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P3",
        "name": "Violin III",
        "plays": {
          "violin": 0,
          "guitar": -12
        }
      },
      {
        "partId": "P4",
        "name": "Cello",
        "plays": {
          "cello": 0,
          "doubleBass": 0
        }
      }
    ],
    "isEnsemble": true
  },
  {
    "id": "etude-carcassi-60-1",
    "title": "Carcassi Study No. 1, op. 60",
    "composer": "Matteo Carcassi",
    "opus": "op. 60 no. 1",
    "source": "bundled",
    "kind": "etude",
    "instrumentKinds": [
      "guitar"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Guitar",
        "plays": {
          "guitar": 0
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "etude-kayser-20-1",
    "title": "Kayser Study No. 1, op. 20",
    "composer": "Heinrich Ernst Kayser",
    "opus": "op. 20 no. 1",
    "source": "bundled",
    "kind": "etude",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "etude-kreutzer-2",
    "title": "Kreutzer Study No. 2",
    "composer": "Rodolphe Kreutzer",
    "opus": "42 Studies, no. 2",
    "source": "bundled",
    "kind": "etude",
    "instrumentKinds": [
      "violin",
      "viola"
    ],
    "difficulty": 4,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin",
        "plays": {
          "violin": 0,
          "viola": -7
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "etude-sor-60-1",
    "title": "Sor Lesson No. 1, op. 60",
    "composer": "Fernando Sor",
    "opus": "op. 60 no. 1",
    "source": "bundled",
    "kind": "etude",
    "instrumentKinds": [
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 1,
    "parts": [
      {
        "partId": "P1",
        "name": "Guitar",
        "plays": {
          "cello": 0,
          "doubleBass": -12,
          "guitar": 0
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "etude-wohlfahrt-45-1",
    "title": "Wohlfahrt Study No. 1, op. 45",
    "composer": "Franz Wohlfahrt",
    "opus": "op. 45 no. 1",
    "source": "bundled",
    "kind": "etude",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello"
    ],
    "difficulty": 2,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "etude-wohlfahrt-45-3",
    "title": "Wohlfahrt Study No. 3, op. 45",
    "composer": "Franz Wohlfahrt",
    "opus": "op. 45 no. 3",
    "source": "bundled",
    "kind": "etude",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello"
    ],
    "difficulty": 2,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "etude-wohlfahrt-45-8",
    "title": "Wohlfahrt Study No. 8, op. 45",
    "composer": "Franz Wohlfahrt",
    "opus": "op. 45 no. 8",
    "source": "bundled",
    "kind": "etude",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass"
    ],
    "difficulty": 1,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19,
          "doubleBass": -24
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-bach-cello-1-minuet",
    "title": "Cello Suite No. 1, Minuet I",
    "composer": "Johann Sebastian Bach",
    "opus": "BWV 1007",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "guitar"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Cello",
        "plays": {
          "violin": 19,
          "viola": 12,
          "cello": 0,
          "guitar": 7
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-bach-cello-1-prelude",
    "title": "Cello Suite No. 1, Prelude",
    "composer": "Johann Sebastian Bach",
    "opus": "BWV 1007",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "guitar"
    ],
    "difficulty": 4,
    "parts": [
      {
        "partId": "P1",
        "name": "Cello",
        "plays": {
          "violin": 19,
          "viola": 12,
          "cello": 0,
          "guitar": 7
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-bach-cello-3-bourree",
    "title": "Cello Suite No. 3, Bourrée I",
    "composer": "Johann Sebastian Bach",
    "opus": "BWV 1009",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 4,
    "parts": [
      {
        "partId": "P1",
        "name": "Cello",
        "plays": {
          "violin": 19,
          "viola": 12,
          "cello": 0,
          "doubleBass": -5,
          "guitar": 9
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-bach-partita-3-gigue",
    "title": "Partita No. 3, Gigue",
    "composer": "Johann Sebastian Bach",
    "opus": "BWV 1006",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola"
    ],
    "difficulty": 5,
    "parts": [
      {
        "partId": "P1",
        "name": "Violin",
        "plays": {
          "violin": 0,
          "viola": -7
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-brahms-lullaby",
    "title": "Lullaby (Wiegenlied)",
    "composer": "Johannes Brahms",
    "opus": "op. 49 no. 4",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 1,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 0,
          "viola": 0,
          "cello": -12,
          "doubleBass": -24,
          "guitar": -12
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-eccles-sonata",
    "title": "Sonata in G minor, first movement",
    "composer": "Henry Eccles",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 0,
          "viola": -12,
          "cello": -24,
          "doubleBass": -24
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-greensleeves",
    "title": "Greensleeves",
    "composer": "Traditional (England)",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 2,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19,
          "doubleBass": -24,
          "guitar": -12
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-minuet-anh116",
    "title": "Minuet in G (Anna Magdalena Notebook)",
    "composer": "Anonymous, formerly ascribed to J. S. Bach",
    "opus": "BWV Anh. 116",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "guitar"
    ],
    "difficulty": 2,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19,
          "guitar": -12
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-ode-to-joy",
    "title": "Ode to Joy",
    "composer": "Ludwig van Beethoven",
    "opus": "from op. 125",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 1,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 0,
          "viola": 0,
          "cello": -12,
          "doubleBass": -24,
          "guitar": -12
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-petzold-minuet-g",
    "title": "Minuet in G",
    "composer": "Christian Petzold",
    "opus": "BWV Anh. 114",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 2,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19,
          "doubleBass": -24,
          "guitar": -12
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-rieding-concerto",
    "title": "Concerto in B minor, first movement (opening)",
    "composer": "Oskar Rieding",
    "opus": "op. 35",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 0,
          "viola": -7,
          "cello": -19
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-spanish-romance",
    "title": "Spanish Romance",
    "composer": "Anonymous",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "guitar"
    ],
    "difficulty": 3,
    "parts": [
      {
        "partId": "P1",
        "name": "Guitar",
        "plays": {
          "guitar": 0
        }
      }
    ],
    "isEnsemble": false
  },
  {
    "id": "solo-twinkle",
    "title": "Twinkle, Twinkle, Little Star",
    "composer": "Traditional, as set by Wolfgang Amadeus Mozart",
    "opus": "K. 265, theme",
    "source": "bundled",
    "kind": "solo",
    "instrumentKinds": [
      "violin",
      "viola",
      "cello",
      "doubleBass",
      "guitar"
    ],
    "difficulty": 1,
    "parts": [
      {
        "partId": "P1",
        "name": "Melody",
        "plays": {
          "violin": 7,
          "viola": 0,
          "cello": -12,
          "doubleBass": -24,
          "guitar": -12
        }
      }
    ],
    "isEnsemble": false
  }
];
