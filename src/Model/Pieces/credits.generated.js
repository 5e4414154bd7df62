// Made from assets/pieces by `npm run pieces`. Do not edit.
export const PIECE_CREDITS = [
  {
    "title": "Air from Orchestral Suite No. 3",
    "composer": "Johann Sebastian Bach",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BachJS/BWV1068/bach-air",
    "licence": "CC BY-SA 3.0",
    "changes": "grace notes left out"
  },
  {
    "title": "Emperor Quartet, theme of the second movement",
    "composer": "Joseph Haydn",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/HaydnFJ/O76/op76-n3",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept; grace notes left out"
  },
  {
    "title": "Eine kleine Nachtmusik, first movement (opening)",
    "composer": "Wolfgang Amadeus Mozart",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/MozartWA/KV525/MozartWA-KV525",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept; grace notes left out; measured tremolo written out; the last bar holds each part's first note of that bar, to close the excerpt"
  },
  {
    "title": "Eine kleine Nachtmusik, Minuet",
    "composer": "Wolfgang Amadeus Mozart",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/MozartWA/KV525/MozartWA-KV525",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept; grace notes left out"
  },
  {
    "title": "Ode to Joy, in four parts",
    "composer": "Ludwig van Beethoven",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BeethovenLv/ode",
    "licence": "public domain"
  },
  {
    "title": "Canon in D (opening)",
    "composer": "Johann Pachelbel",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/PachelbelJ/Canon_per_3_Violini_e_Basso",
    "licence": "CC BY 4.0",
    "changes": "the last bar holds each part's first note of that bar, to close the excerpt"
  },
  {
    "title": "Carcassi Study No. 1, op. 60",
    "composer": "Matteo Carcassi",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/CarcassiM/O60/carcassi-op60-01",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept; given at sounding pitch, an octave below the guitar notation; each note ends where the next starts"
  },
  {
    "title": "Kayser Study No. 1, op. 20",
    "composer": "Heinrich Ernst Kayser",
    "source": "Philipp Büttgenbach (github.com/pbuettgen/music-scores), src/Heinrich_Ernst_Kayser/opus_20",
    "licence": "CC BY-SA 4.0"
  },
  {
    "title": "Kreutzer Study No. 2",
    "composer": "Rodolphe Kreutzer",
    "source": "Marc Mouries (github.com/violin-music/violin-music.github.io), tunes/Practice/Kreutzer_Étude-No.-2",
    "licence": "public domain (the composition)",
    "changes": "The composition is in the public domain. Only its notes are used from this transcription, which states no licence."
  },
  {
    "title": "Sor Lesson No. 1, op. 60",
    "composer": "Fernando Sor",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/SorF/O60/sor_op60-01",
    "licence": "CC BY-SA 2.5",
    "changes": "where notes start together only the highest is kept; given at sounding pitch, an octave below the guitar notation"
  },
  {
    "title": "Wohlfahrt Study No. 1, op. 45",
    "composer": "Franz Wohlfahrt",
    "source": "Philipp Büttgenbach (github.com/pbuettgen/music-scores), src/Franz_Wohlfahrt/opus_45",
    "licence": "CC BY-SA 4.0"
  },
  {
    "title": "Wohlfahrt Study No. 3, op. 45",
    "composer": "Franz Wohlfahrt",
    "source": "Philipp Büttgenbach (github.com/pbuettgen/music-scores), src/Franz_Wohlfahrt/opus_45",
    "licence": "CC BY-SA 4.0"
  },
  {
    "title": "Wohlfahrt Study No. 8, op. 45",
    "composer": "Franz Wohlfahrt",
    "source": "Philipp Büttgenbach (github.com/pbuettgen/music-scores), src/Franz_Wohlfahrt/opus_45",
    "licence": "CC BY-SA 4.0"
  },
  {
    "title": "Cello Suite No. 1, Minuet I",
    "composer": "Johann Sebastian Bach",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BachJS/BWV1007/bwv1007",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept"
  },
  {
    "title": "Cello Suite No. 1, Prelude",
    "composer": "Johann Sebastian Bach",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BachJS/BWV1007/bwv1007",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept"
  },
  {
    "title": "Cello Suite No. 3, Bourrée I",
    "composer": "Johann Sebastian Bach",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BachJS/BWV1009/cellosuite3",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept"
  },
  {
    "title": "Partita No. 3, Gigue",
    "composer": "Johann Sebastian Bach",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BachJS/BWV1006/bwv-1006_7",
    "licence": "CC BY-SA 3.0"
  },
  {
    "title": "Lullaby (Wiegenlied)",
    "composer": "Johannes Brahms",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BrahmsJ/LullabyBrahms-C",
    "licence": "public domain",
    "changes": "moved from C major to D major"
  },
  {
    "title": "Sonata in G minor, first movement",
    "composer": "Henry Eccles",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/EcclesH/sonata",
    "licence": "public domain"
  },
  {
    "title": "Greensleeves",
    "composer": "Traditional (England)",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/Traditional/Greensleaves",
    "licence": "public domain"
  },
  {
    "title": "Minuet in G (Anna Magdalena Notebook)",
    "composer": "Anonymous, formerly ascribed to J. S. Bach",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BachJS/BWVAnh116/anna-magdalena-07",
    "licence": "public domain"
  },
  {
    "title": "Ode to Joy",
    "composer": "Ludwig van Beethoven",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BeethovenLv/ode",
    "licence": "public domain",
    "changes": "moved from G major to D major"
  },
  {
    "title": "Minuet in G",
    "composer": "Christian Petzold",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/BachJS/BWVAnh114/anna-magdalena-04",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept; grace notes left out"
  },
  {
    "title": "Concerto in B minor, first movement (opening)",
    "composer": "Oskar Rieding",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/RiedingO/O35/rieding_opus_35",
    "licence": "CC BY 3.0"
  },
  {
    "title": "Spanish Romance",
    "composer": "Anonymous",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/Anonymous/spanish-romance",
    "licence": "CC BY-SA 2.5",
    "changes": "where notes start together only the highest is kept; given at sounding pitch, an octave below the guitar notation"
  },
  {
    "title": "Twinkle, Twinkle, Little Star",
    "composer": "Traditional, as set by Wolfgang Amadeus Mozart",
    "source": "Mutopia Project (github.com/MutopiaProject/MutopiaProject), ftp/MozartWA/KV265/guitar-duo-complete",
    "licence": "public domain",
    "changes": "where notes start together only the highest is kept; moved from C major to D major"
  }
];
