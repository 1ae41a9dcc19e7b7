title: L'apostrofo
order: 10
picture: droplet
restsOn: [g2-articles, g2-gender]
rule: L'apostrofo prende il posto delle lettere che cadono. Davanti a una vocale «lo» e «la» perdono la loro vocale, e anche «una». «Un» è maschile e non vuole mai l'apostrofo.
instructions:
  gap-article: Metti l'articolo giusto nello spazio.
  choose-apostrophe-noun: Tocca il nome che vuole l'apostrofo davanti.
  build-pair: Componi il nome con l'articolo davanti.
  build-missing: Componi le parole che mancano.
hints:
  first-letter: Guarda la prima lettera del nome. Davanti a una vocale l'articolo perde una lettera.
  consonant: "Questo nome comincia con una consonante: l'articolo non perde lettere."
  vowel: Questo nome comincia con una vocale. Che cosa succede all'articolo?
  check-gender: "Guarda come finisce il nome. Qui l'apostrofo serve solo se il nome è femminile."
  masculine: '«Un» senza apostrofo va con i nomi maschili. Guarda come finisce il nome.'
  feminine: "«Un'» con l'apostrofo va solo con i nomi femminili che cominciano per vocale."
  undo: "Di' per intero le parole con l'apostrofo. Poi provale negli spazi: hanno senso?"
  other-meaning: 'Questa scelta ha un altro significato. Rileggi tutta la frase: che cosa vuole dire?'
  il-consonant: «Il» va solo davanti a nomi maschili che cominciano con una consonante.
  le-plural: '«Le» va con i nomi plurali, come «le mele». Qui i nomi sono singolari o plurali?'
  uno-start: '«Uno» va davanti a Z, GN o S più consonante. Come cominciano questi nomi?'
  no-verb: 'Con questa parola, la frase resta senza verbo. Rileggila con calma.'
  extra-verb: "Dopo l'apostrofo c'è il verbo «è». Guarda se la domanda ha già un altro verbo."
  which-mark: 'Qui una parola ha perso la sua parte finale. Quale segno va al suo posto?'
  second-word: "La parola dopo l'apostrofo resta uguale. Guardala bene nella domanda."
  try-word: "Prova ogni parola al posto di «po'» in «un po' di pane». Quale ha senso?"
  try-letter: "Prova ogni lettera al posto dell'apostrofo. Leggi le due parole: si dice così?"
  whole-article: "Con un nome maschile l'articolo intero è «lo». Con un nome femminile è «la»."
  check-each: "Guarda come finisce ogni nome. Qui l'apostrofo serve solo con i nomi femminili."
  gender-then-letter: 'Maschile o femminile? Se un nome è femminile, guarda se comincia con una vocale.'
  try-found: "Prova a dire «si trova» o «si trovava». Se ha senso, in quello spazio va l'apostrofo."
  find-verb: "Cerca un verbo dopo lo spazio. Se non lo trovi, servono l'apostrofo e il verbo «è»."
  one-or-two: "Rileggi la frase. Manca una parola sola, o serve anche l'articolo?"
  has-verb: "Con l'apostrofo sono due parole, e una è un verbo. La frase ha già un verbo?"
  undo-one: "Di' per intero la parola con l'apostrofo. In quale spazio ha senso?"
  each-meaning: 'Riempi uno spazio alla volta. Che cosa vuol dire ogni scelta?'
lessons:
  1:
    schema:
      - picture: droplet
        term: 'Vocale: apostrofo'
        test: Il nome comincia con A, E, I, O, U? Scrivi L'.
        example: <l'>amico, <l'>amica
      - picture: red-apple
        term: 'Consonante: niente apostrofo'
        test: Il nome comincia con un'altra lettera? L'articolo è intero.
        example: <la> mela, <lo> zaino, <il> pane
      - picture: fallen-leaf
        term: La lettera che cade
        test: 'Maschile: cade la O di «lo». Femminile: la A di «la».'
        example: l'amic<o>, l'amic<a>
    steps:
      - lapis: Quale articolo va qui? Guardo la prima lettera del nome.
        show: ___ <o>liva
        picture: olive
        aloud: Oooliva.
      - lapis: È una vocale. Allora la A di «la» cade.
        show: l<a> … <o>liva
        picture: olive
        silent: yes
      - lapis: Al posto della A metto l'apostrofo.
        show: <l'>oliva
        picture: olive
    practice:
      lapis: 'Ora tu. «Rana» comincia con una consonante: tocca «la», intero.'
      type: gapDrag
      prompt: Ecco ___ rana.
      options: [l', la]
      answer: la
      explanation: '«Rana» comincia con una consonante: «la» resta intero.'
      silentOptions: yes
      picture: frog
      say: Ecco ___ rana.
  2:
    schema:
      - picture: boy
        term: UN, senza apostrofo
        test: Il nome è maschile? Spesso finisce con O.
        example: <un> alunn<o>
      - picture: girl
        term: UN', con l'apostrofo
        test: Il nome è femminile e comincia con una vocale?
        example: <un'>alunn<a>
      - picture: red-apple
        term: UNA, intero
        test: Il nome è femminile e comincia con una consonante?
        example: <una> <m>ela
    steps:
      - lapis: Serve l'apostrofo? Guardo se il nome è maschile o femminile.
        show: ___ ambulanz<a>
        picture: ambulance
        aloud: Ambulanza.
      - lapis: 'È femminile e comincia con una vocale: la A di «una» cade.'
        show: un<a> … <a>mbulanza
        picture: ambulance
        silent: yes
      - lapis: Al posto della A metto l'apostrofo.
        show: <un'>ambulanza
        picture: ambulance
    practice:
      lapis: 'Ora tu. «Arco» è maschile: tocca «un», senza apostrofo.'
      type: gapDrag
      prompt: Ecco ___ arco.
      options: [un', un]
      answer: un
      explanation: '«Arco» è maschile: si scrive «un arco», senza apostrofo.'
      silentOptions: yes
      picture: bow-and-arrow
      say: Ecco ___ arco.
  3:
    schema:
      - picture: round-pushpin
        term: C'È, C'ERA
        test: Vuol dire «si trova» o «si trovava»? Cade la I di «ci».
        example: In casa <c'è> un gatto.
      - picture: red-question-mark
        term: DOV'È, COM'È, COS'È
        test: Puoi dire «dove è», «come è», «cosa è»?
        example: <Dov'è> Ugo? <Dove> corre?
      - picture: pinching-hand
        term: PO'
        test: Puoi dire «poco»?
        example: Un <po'> di pane.
      - picture: fallen-leaf
        term: L', D'
        test: Sono due parole? Cade la vocale di «lo», «la» o «di».
        example: <L'>anello è <d'>argento.
    steps:
      - lapis: «Dove» oppure «dov'è»? Provo a dire le parole per intero.
        show: ___ la mia penna?
        picture: pen
      - lapis: '«Dove è» funziona: qui ci sono due parole.'
        show: <Dove è> la mia penna?
        picture: pen
      - lapis: La E di «dove» cade. Al suo posto metto l'apostrofo.
        show: <Dov'è> la mia penna?
        picture: pen
    practice:
      lapis: 'Ora tu. «Dove è giochi» non funziona: tocca «dove».'
      type: gapDrag
      prompt: ___ giochi oggi?
      options: [Dov'è, Dove]
      answer: Dove
      explanation: Il verbo c'è già, è «giochi». Basta «dove», senza apostrofo.
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-article
      picture: bear
      prompt: '___ orso ama il miele.'
      say: '___ orso ama il miele.'
      options: [L', Il]
      answer: L'
      silentOptions: yes
      hint: first-letter
      wrongHints: { Il: vowel }
      clue: '«Orso» comincia con O: vocale o consonante?'
      clueSay: Ooorso. Il primo suono è una vocale o una consonante?
      clueMarks: [<o>rso]
      explanation: "«Orso» comincia con una vocale: «lo» perde la O e si scrive «l'orso»."
    - id: 102
      type: gapDrag
      instruction: gap-article
      picture: crescent-moon
      prompt: Guardo ___ luna.
      say: Guardo ___ luna.
      options: [l', la]
      answer: la
      silentOptions: yes
      hint: first-letter
      wrongHints: { l': consonant }
      clue: '«Luna» comincia con L: vocale o consonante?'
      clueSay: Llluna. Il primo suono è una vocale o una consonante?
      clueMarks: [<l>una]
      explanation: '«Luna» comincia con una consonante: «la» resta intero.'
    - id: 103
      type: choice
      instruction: choose-apostrophe-noun
      prompt: Ecco tre frutti.
      options: [arancia, banana, pera]
      pictures: { arancia: tangerine, pera: pear, banana: banana }
      answer: arancia
      hint: first-letter
      wrongHints: { pera: consonant, banana: consonant }
      clue: '«Pera», «arancia»: quale comincia con una vocale?'
      clueSay: Pera. Aaarancia. Quale comincia con una vocale?
      clueMarks: [<p>era, <a>rancia]
      explanation: "«Arancia» comincia con una vocale: si scrive «l'arancia»."
    - id: 104
      type: gapDrag
      instruction: gap-article
      picture: grapes
      prompt: Mangio ___ uva.
      say: Mangio ___ uva.
      options: [il, l']
      answer: l'
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: vowel }
      clue: '«Uva» comincia con U: vocale o consonante?'
      clueSay: Uuuva. Il primo suono è una vocale o una consonante?
      clueMarks: [<u>va]
      explanation: "«Uva» comincia con una vocale: «la» perde la A e si scrive «l'uva»."
    - id: 105
      type: sort
      instruction: sort-words
      prompt: L'articolo vuole l'apostrofo?
      groups: [Sì, No]
      options: [mucca, oca, capra, asino]
      pictures: { oca: goose, asino: donkey, capra: goat, mucca: cow }
      answer: [oca, asino]
      hint: first-letter
      wrongHints: { oca: vowel, asino: vowel, capra: consonant, mucca: consonant }
      clue: '«Mucca», «oca»: quale comincia con una vocale?'
      clueSay: Mmmucca. Oooca. Quale comincia con una vocale?
      clueMarks: [<m>ucca, <o>ca]
      explanation: "«Oca» e «asino» cominciano con una vocale: si scrive «l'oca» e «l'asino»."
    - id: 106
      type: choice
      instruction: choose-answer
      picture: desert-island
      prompt: Quale lettera cade in «l'isola»?
      say: Quale lettera cade in «l'isola»?
      look: [l'isola]
      options: [A, O]
      answer: A
      hint: whole-article
      clue: "«Isola» è femminile. L'articolo intero è «lo» o «la»?"
      clueMarks: [isol<a>]
      explanation: "«Isola» è femminile. «La» perde la A e si scrive «l'isola»."
    - id: 107
      type: gapDrag
      instruction: gap-article
      picture: shark
      prompt: '___ squalo nuota.'
      say: '___ squalo nuota.'
      options: [Lo, L']
      answer: Lo
      silentOptions: yes
      hint: first-letter
      wrongHints: { L': consonant }
      clue: '«Squalo» comincia con S: vocale o consonante?'
      clueSay: Sssqualo. Il primo suono è una vocale o una consonante?
      clueMarks: [<s>qualo]
      explanation: '«Squalo» comincia con una consonante: «lo» resta intero.'
    - id: 108
      type: choice
      instruction: choose-apostrophe-noun
      prompt: Ecco tre mezzi di trasporto.
      options: [moto, barca, elicottero]
      pictures: { elicottero: helicopter, moto: motorcycle, barca: sailboat }
      answer: elicottero
      hint: first-letter
      wrongHints: { moto: consonant, barca: consonant }
      clue: '«Elicottero», «moto»: quale comincia con una vocale?'
      clueSay: Eeelicottero. Mmmoto. Quale comincia con una vocale?
      clueMarks: [<e>licottero, <m>oto]
      explanation: "«Elicottero» comincia con una vocale: si scrive «l'elicottero»."
    - id: 109
      type: gapDrag
      instruction: gap-article
      picture: rainbow
      prompt: Ecco ___ arcobaleno!
      say: Ecco ___ arcobaleno!
      options: [il, l']
      answer: l'
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: vowel }
      clue: '«Arcobaleno» comincia con A: vocale o consonante?'
      clueSay: Aaarcobaleno. Il primo suono è una vocale o una consonante?
      clueMarks: [<a>rcobaleno]
      explanation: "«Arcobaleno» comincia con una vocale: si scrive «l'arcobaleno»."
    - id: 110
      type: choice
      instruction: choose-answer
      picture: ring
      prompt: Quale lettera cade in «l'anello»?
      say: Quale lettera cade in «l'anello»?
      look: [l'anello]
      options: [O, A]
      answer: O
      hint: whole-article
      clue: "«Anello» è maschile. L'articolo intero è «lo» o «la»?"
      clueMarks: [anell<o>]
      explanation: "«Anello» è maschile. «Lo» perde la O e si scrive «l'anello»."
    - id: 111
      type: sort
      instruction: sort-words
      prompt: L'articolo vuole l'apostrofo?
      groups: [Sì, No]
      options: [erba, onda, uovo, foglia]
      answer: [erba, onda, uovo]
      hint: first-letter
      wrongHints: { erba: vowel, onda: vowel, uovo: vowel, foglia: consonant }
      clue: '«Erba», «foglia»: quale comincia con una vocale?'
      clueSay: Eeerba. Fffoglia. Quale comincia con una vocale?
      clueMarks: [<e>rba, <f>oglia]
      explanation: "«Erba», «onda» e «uovo» cominciano con una vocale: «l'erba», «l'onda», «l'uovo»."
    - id: 112
      type: gapDrag
      instruction: gap-article
      picture: candle
      prompt: Accendo ___ candela.
      say: Accendo ___ candela.
      options: [l', la]
      answer: la
      silentOptions: yes
      hint: first-letter
      wrongHints: { l': consonant }
      clue: '«Candela» comincia con C: vocale o consonante?'
      clueSay: Candela. Il primo suono è una vocale o una consonante?
      clueMarks: [<c>andela]
      explanation: '«Candela» comincia con una consonante: «la» resta intero.'
    - id: 113
      type: gapDrag
      instruction: gap-words
      prompt: Vedo ___ elefante e ___ zebra.
      options: [la, il, l']
      answer: [l', la]
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: il-consonant }
      clue: '«Elefante», «zebra»: quale comincia con una vocale?'
      clueSay: Eeelefante. Zebra. Quale comincia con una vocale?
      clueMarks: [<e>lefante, <z>ebra]
      explanation: "«Elefante» comincia con una vocale: «l'elefante». «Zebra» no: «la zebra»."
    - id: 114
      type: gapDrag
      instruction: gap-words
      prompt: Disegno ___ fiore e ___ ape.
      options: [l', le, il]
      answer: [il, l']
      silentOptions: yes
      hint: first-letter
      wrongHints: { le: le-plural }
      clue: '«Fiore», «ape»: quale comincia con una vocale?'
      clueSay: Fffiore. Aaape. Quale comincia con una vocale?
      clueMarks: [<f>iore, <a>pe]
      explanation: "«Ape» comincia con una vocale: «l'ape». «Fiore» no: «il fiore»."
    - id: 115
      type: gapDrag
      instruction: gap-words
      prompt: Prendo ___ matita e ___ astuccio.
      options: [il, l', la]
      answer: [la, l']
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: il-consonant }
      clue: '«Matita», «astuccio»: quale comincia con una vocale?'
      clueSay: Mmmatita. Aaastuccio. Quale comincia con una vocale?
      clueMarks: [<m>atita, <a>stuccio]
      explanation: "«Astuccio» comincia con una vocale: «l'astuccio». «Matita» no: «la matita»."
    - id: 116
      type: gapDrag
      instruction: gap-words
      prompt: Porto ___ ombrello e ___ sciarpa.
      options: [l', la, il]
      answer: [l', la]
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: il-consonant }
      clue: '«Ombrello», «sciarpa»: quale comincia con una vocale?'
      clueSay: Ooombrello. Sciarpa. Quale comincia con una vocale?
      clueMarks: [<o>mbrello, <s>ciarpa]
      explanation: "«Ombrello» comincia con una vocale: «l'ombrello». «Sciarpa» no: «la sciarpa»."
    - id: 117
      type: gapDrag
      instruction: gap-words
      prompt: Lavo ___ insalata e ___ sedano.
      options: [il, le, l']
      answer: [l', il]
      silentOptions: yes
      hint: first-letter
      wrongHints: { le: le-plural }
      clue: '«Insalata», «sedano»: quale comincia con una vocale?'
      clueSay: Iiinsalata. Sssedano. Quale comincia con una vocale?
      clueMarks: [<i>nsalata, <s>edano]
      explanation: "«Insalata» comincia con una vocale: «l'insalata». «Sedano» no: «il sedano»."
    - id: 118
      type: gapDrag
      instruction: gap-words
      prompt: Chiudo ___ finestra e ___ armadio.
      options: [la, l', il]
      answer: [la, l']
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: il-consonant }
      clue: '«Finestra», «armadio»: quale comincia con una vocale?'
      clueSay: Fffinestra. Aaarmadio. Quale comincia con una vocale?
      clueMarks: [<f>inestra, <a>rmadio]
      explanation: "«Armadio» comincia con una vocale: «l'armadio». «Finestra» no: «la finestra»."
    - id: 119
      type: sort
      instruction: sort-words
      prompt: L'articolo vuole l'apostrofo?
      groups: [Sì, No]
      options: [naso, occhio, mano, unghia]
      answer: [occhio, unghia]
      hint: first-letter
      wrongHints: { naso: consonant, occhio: vowel, mano: consonant, unghia: vowel }
      clue: '«Naso», «occhio»: quale comincia con una vocale?'
      clueSay: Nnnaso. Ooocchio. Quale comincia con una vocale?
      clueMarks: [<n>aso, <o>cchio]
      explanation: "«Occhio» e «unghia» cominciano con una vocale: «l'occhio», «l'unghia»."
    - id: 120
      type: sort
      instruction: sort-words
      prompt: L'articolo vuole l'apostrofo?
      groups: [Sì, No]
      options: [stella, nuvola, aereo, sole]
      answer: [aereo]
      hint: first-letter
      wrongHints: { stella: consonant, nuvola: consonant, aereo: vowel, sole: consonant }
      clue: '«Aereo», «sole»: quale comincia con una vocale?'
      clueSay: Aaaereo. Sssole. Quale comincia con una vocale?
      clueMarks: [<a>ereo, <s>ole]
      explanation: "Solo «aereo» comincia con una vocale: si scrive «l'aereo»."
    - id: 121
      type: sort
      instruction: sort-words
      prompt: L'articolo vuole l'apostrofo?
      groups: [Sì, No]
      options: [estate, inverno, primavera, autunno]
      answer: [estate, inverno, autunno]
      hint: first-letter
      wrongHints: { estate: vowel, inverno: vowel, primavera: consonant, autunno: vowel }
      clue: '«Primavera», «estate»: quale comincia con una vocale?'
      clueSay: Primavera. Eeestate. Quale comincia con una vocale?
      clueMarks: [<p>rimavera, <e>state]
      explanation: "«Estate», «inverno» e «autunno» cominciano con una vocale: l'articolo vuole l'apostrofo."
    - id: 122
      type: syllable
      instruction: build-pair
      picture: deciduous-tree
      prompt: albero
      say: Albero.
      options: [be, il, al, l', ro]
      answer: [l', al, be, ro]
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: vowel }
      clue: '«Albero» comincia con A: vocale o consonante?'
      clueSay: Aaalbero. Il primo suono è una vocale o una consonante?
      clueMarks: [<a>lbero]
      explanation: "«Albero» comincia con una vocale: si scrive «l'albero»."
    - id: 123
      type: syllable
      instruction: build-pair
      picture: bone
      prompt: osso
      say: Osso.
      options: [so, l', il, os]
      answer: [l', os, so]
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: vowel }
      clue: '«Osso» comincia con O: vocale o consonante?'
      clueSay: Ooosso. Il primo suono è una vocale o una consonante?
      clueMarks: [<o>sso]
      explanation: "«Osso» comincia con una vocale: si scrive «l'osso»."
    - id: 124
      type: syllable
      instruction: build-pair
      picture: leafy-green
      prompt: orto
      say: Orto.
      options: [il, to, l', or]
      answer: [l', or, to]
      silentOptions: yes
      hint: first-letter
      wrongHints: { il: vowel }
      clue: '«Orto» comincia con O: vocale o consonante?'
      clueSay: Ooorto. Il primo suono è una vocale o una consonante?
      clueMarks: [<o>rto]
      explanation: "«Orto» comincia con una vocale: si scrive «l'orto»."
  2:
    - id: 201
      type: gapDrag
      instruction: gap-article
      prompt: Ho ___ amica nuova.
      options: [un, un']
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      clue: Si dice «il mio amica» o «la mia amica»?
      clueMarks: [amic<a>]
      explanation: "«Amica» è femminile: «una» perde la A e si scrive «un'amica»."
    - id: 202
      type: gapDrag
      instruction: gap-article
      picture: deciduous-tree
      prompt: Pianto ___ albero.
      say: Pianto ___ albero.
      options: [un, un']
      answer: un
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine }
      clue: Si dice «il mio albero» o «la mia albero»?
      clueMarks: [alber<o>]
      explanation: '«Albero» è maschile: si scrive «un albero», senza apostrofo.'
    - id: 203
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «un'»?
      look: [un']
      options: [uccello, anatra, agnello]
      answer: anatra
      hint: check-each
      wrongHints: { agnello: feminine, uccello: feminine }
      clue: '«Agnello bianco», «anatra bianca»: quale è femminile?'
      clueMarks: [agnell<o>, anatr<a>]
      explanation: "«Anatra» è femminile: si scrive «un'anatra», con l'apostrofo."
    - id: 204
      type: gapDrag
      instruction: gap-article
      picture: eagle
      prompt: In cielo vola ___ aquila.
      say: In cielo vola ___ aquila.
      options: [un, un']
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      clue: Si dice «il mio aquila» o «la mia aquila»?
      clueMarks: [aquil<a>]
      explanation: "«Aquila» è femminile: si scrive «un'aquila», con l'apostrofo."
    - id: 205
      type: sort
      instruction: sort-words
      prompt: Il nome vuole «un'» con l'apostrofo?
      groups: [Sì, No]
      options: [orto, altalena, armadio, ombra]
      answer: [altalena, ombra]
      hint: check-each
      clue: '«Orto piccolo», «ombra piccola»: quale è femminile?'
      clueMarks: [ort<o>, ombr<a>]
      explanation: Sono femminili «un'altalena» e «un'ombra». Sono maschili «un orto» e «un armadio».
    - id: 206
      type: gapDrag
      instruction: gap-article
      picture: umbrella
      prompt: Mi presti ___ ombrello?
      say: Mi presti ___ ombrello?
      options: [un, un']
      answer: un
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine }
      clue: Si dice «il mio ombrello» o «la mia ombrello»?
      clueMarks: [ombrell<o>]
      explanation: '«Ombrello» è maschile: si scrive «un ombrello», senza apostrofo.'
    - id: 207
      type: gapDrag
      instruction: gap-article
      picture: olive
      prompt: Assaggio ___ oliva.
      say: Assaggio ___ oliva.
      options: [un, un']
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      clue: Si dice «il mio oliva» o «la mia oliva»?
      clueMarks: [oliv<a>]
      explanation: "«Oliva» è femminile: si scrive «un'oliva», con l'apostrofo."
    - id: 208
      type: choice
      instruction: choose-word
      prompt: Quale nome va con «un»?
      look: [un]
      options: [astuccio, agenda, aula]
      answer: astuccio
      hint: check-each
      wrongHints: { aula: masculine, agenda: masculine }
      clue: '«Astuccio nuovo», «agenda nuova»: quale è maschile?'
      clueMarks: [astucci<o>, agend<a>]
      explanation: '«Astuccio» è maschile: si scrive «un astuccio», senza apostrofo.'
    - id: 209
      type: gapDrag
      instruction: gap-article
      picture: lady-beetle
      prompt: Vedo ___ coccinella.
      say: Vedo ___ coccinella.
      options: [un, un', una]
      answer: una
      silentOptions: yes
      hint: gender-then-letter
      wrongHints: { un': feminine, un: masculine }
      clue: «Coccinella» è femminile. Comincia con una vocale?
      clueMarks: [<c>occinell<a>]
      explanation: '«Coccinella» è femminile e comincia con una consonante: «una» resta intero.'
    - id: 210
      type: gapDrag
      instruction: gap-article
      picture: egg
      prompt: Cuocio ___ uovo.
      say: Cuocio ___ uovo.
      options: [un', un]
      answer: un
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine }
      clue: Si dice «il mio uovo» o «la mia uovo»?
      clueMarks: [uov<o>]
      explanation: '«Uovo» è maschile: si scrive «un uovo», senza apostrofo.'
    - id: 211
      type: sort
      instruction: sort-words
      prompt: Il nome vuole «un'» con l'apostrofo?
      groups: [Sì, No]
      options: [aereo, idea, occhio, insetto]
      answer: [idea]
      hint: check-each
      clue: '«Aereo nuovo», «idea nuova»: quale è femminile?'
      clueMarks: [aere<o>, ide<a>]
      explanation: "«Un'idea» è femminile e ha l'apostrofo. «Occhio», «aereo» e «insetto» sono maschili."
    - id: 212
      type: gapDrag
      instruction: gap-article
      prompt: Inizia ___ avventura!
      options: [un', un]
      answer: un'
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      clue: Si dice «il mio avventura» o «la mia avventura»?
      clueMarks: [avventur<a>]
      explanation: "«Avventura» è femminile: si scrive «un'avventura», con l'apostrofo."
    - id: 213
      type: gapDrag
      instruction: gap-words
      prompt: Vedo ___ orso e ___ oca.
      options: [un', uno, un]
      answer: [un, un']
      silentOptions: yes
      hint: check-each
      wrongHints: { uno: uno-start }
      clue: '«Orso bianco», «oca bianca»: quale è femminile?'
      clueMarks: [ors<o>, oc<a>]
      explanation: "«Oca» è femminile: «un'oca». «Orso» è maschile: «un orso»."
    - id: 214
      type: gapDrag
      instruction: gap-words
      prompt: Mangio ___ arancia e ___ ovetto.
      options: [un, un', uno]
      answer: [un', un]
      silentOptions: yes
      hint: check-each
      wrongHints: { uno: uno-start }
      clue: '«Arancia buona», «ovetto buono»: quale è femminile?'
      clueMarks: [aranci<a>, ovett<o>]
      explanation: "«Arancia» è femminile: «un'arancia». «Ovetto» è maschile: «un ovetto»."
    - id: 215
      type: gapDrag
      instruction: gap-words
      prompt: Disegno ___ isola e ___ aereo.
      options: [uno, un, un']
      answer: [un', un]
      silentOptions: yes
      hint: check-each
      wrongHints: { uno: uno-start }
      clue: '«Isola piccola», «aereo piccolo»: quale è femminile?'
      clueMarks: [isol<a>, aere<o>]
      explanation: "«Isola» è femminile: «un'isola». «Aereo» è maschile: «un aereo»."
    - id: 216
      type: gapDrag
      instruction: gap-words
      prompt: Invito ___ amico e ___ amica.
      options: [un', un, uno]
      answer: [un, un']
      silentOptions: yes
      hint: check-each
      wrongHints: { uno: uno-start }
      clue: '«Amico caro», «amica cara»: quale è femminile?'
      clueMarks: [amic<o>, amic<a>]
      explanation: "«Amica» è femminile: «un'amica». «Amico» è maschile: «un amico»."
    - id: 217
      type: gapDrag
      instruction: gap-words
      prompt: Ho ___ anello e ___ collana.
      options: [una, un', un]
      answer: [un, una]
      silentOptions: yes
      hint: gender-then-letter
      wrongHints: { un': feminine }
      clue: «Anello» è maschile. «Collana» comincia con una vocale?
      clueMarks: [anell<o>, <c>ollana]
      explanation: '«Un anello» è maschile. «Collana» è femminile e comincia con consonante: «una collana».'
    - id: 218
      type: gapDrag
      instruction: gap-words
      prompt: Accarezzo ___ capra e ___ asino.
      options: [una, un', un]
      answer: [una, un]
      silentOptions: yes
      hint: gender-then-letter
      wrongHints: { un': feminine }
      clue: «Asino» è maschile. «Capra» comincia con una vocale?
      clueMarks: [asin<o>, <c>apra]
      explanation: '«Capra» è femminile e comincia con una consonante: «una capra». «Un asino» è maschile.'
    - id: 219
      type: sort
      instruction: sort-words
      prompt: Il nome vuole «un'» con l'apostrofo?
      groups: [Sì, No]
      options: [onda, oceano, alga, ostrica]
      answer: [onda, alga, ostrica]
      hint: check-each
      clue: '«Onda calma», «oceano calmo»: quale è femminile?'
      clueMarks: [ond<a>, ocean<o>]
      explanation: Sono femminili «un'onda», «un'alga» e «un'ostrica». «Un oceano» è maschile.
    - id: 220
      type: sort
      instruction: sort-words
      prompt: Il nome vuole «un'» con l'apostrofo?
      groups: [Sì, No]
      options: [orologio, aranciata, imbuto, albicocca]
      answer: [aranciata, albicocca]
      hint: check-each
      clue: '«Imbuto pieno», «albicocca matura»: quale è femminile?'
      clueMarks: [imbut<o>, albicocc<a>]
      explanation: Sono femminili «un'aranciata» e «un'albicocca». «Orologio» e «imbuto» sono maschili.
    - id: 221
      type: sort
      instruction: sort-words
      prompt: Il nome vuole «un'» con l'apostrofo?
      groups: [Sì, No]
      options: [anno, ora, attimo, inverno]
      answer: [ora]
      hint: check-each
      clue: '«Anno lungo», «ora lunga»: quale è femminile?'
      clueMarks: [ann<o>, or<a>]
      explanation: «Un'ora» è femminile e ha l'apostrofo. «Anno», «attimo» e «inverno» sono maschili.
    - id: 222
      type: syllable
      instruction: build-pair
      picture: paw-prints
      prompt: orma
      say: Orma.
      options: [ma, un, or, un']
      answer: [un', or, ma]
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      clue: Si dice «il mio orma» o «la mia orma»?
      clueMarks: [orm<a>]
      explanation: "«Orma» è femminile: «una» perde la A e si scrive «un'orma»."
    - id: 223
      type: syllable
      instruction: build-pair
      prompt: elica
      say: Elica.
      options: [li, un', ca, un, e]
      answer: [un', e, li, ca]
      silentOptions: yes
      hint: check-gender
      wrongHints: { un: masculine }
      clue: Si dice «il mio elica» o «la mia elica»?
      clueMarks: [elic<a>]
      explanation: "«Elica» è femminile: «una» perde la A e si scrive «un'elica»."
    - id: 224
      type: gapDrag
      instruction: gap-article
      picture: helicopter
      prompt: Arriva ___ elicottero.
      say: Arriva ___ elicottero.
      options: [un', un, una]
      answer: un
      silentOptions: yes
      hint: check-gender
      wrongHints: { un': feminine, una: gender-then-letter }
      clue: Si dice «il mio elicottero» o «la mia elicottero»?
      clueMarks: [elicotter<o>]
      explanation: '«Elicottero» è maschile: si scrive «un elicottero», senza apostrofo.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-word
      prompt: Nel nido ___ un uovo.
      options: [c'è, ce]
      answer: c'è
      hint: try-found
      wrongHints: { ce: no-verb }
      clue: '«Nel nido si trova un uovo»: si può dire?'
      clueMarks: [Nel nido, un uovo]
      explanation: "Nel nido c'è un uovo. «C'è» vuol dire «ci è»: al posto della I va l'apostrofo."
    - id: 302
      type: gapDrag
      instruction: gap-word
      picture: backpack
      prompt: '___ il mio zaino?'
      say: '___ il mio zaino?'
      options: [Dove, Dov'è]
      answer: Dov'è
      hint: find-verb
      wrongHints: { Dove: no-verb }
      clue: '«Dove è il mio zaino»: si può dire?'
      clueMarks: [il mio zaino]
      explanation: "«Dov'è» vuol dire «dove è»: nella domanda serve anche il verbo."
    - id: 303
      type: gapDrag
      instruction: gap-word
      picture: glass-of-milk
      prompt: Vorrei un ___ di latte.
      say: Vorrei un po' di latte.
      options: [po', pò, po]
      answer: po'
      misspelt: [pò, po]
      silentOptions: yes
      hint: which-mark
      clue: Per intero è «un poco». Che cosa va al posto di C e O?
      clueMarks: [un, di latte]
      explanation: "«Po'» vuol dire «poco»: l'apostrofo sta al posto delle lettere cadute."
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: Che cosa vuol dire «com'è»?
      look: [com'è]
      options: [come me, come è, come e]
      answer: come è
      hint: second-word
      clue: «Com'è il gelato? È buono». Quale verbo senti?
      clueMarks: [com'<è>]
      explanation: "«Com'è» vuol dire «come è»: cade la E di «come»."
    - id: 305
      type: gapDrag
      instruction: gap-word
      prompt: '___ abita tua nonna?'
      options: [Dove, Dov'è]
      answer: Dove
      hint: find-verb
      wrongHints: { Dov'è: extra-verb }
      clue: '«Dove è abita tua nonna»: si può dire?'
      clueMarks: [abita]
      explanation: Il verbo c'è già, è «abita». Basta «dove», senza apostrofo.
    - id: 306
      type: gapDrag
      instruction: gap-word
      prompt: Che ___ questo rumore?
      options: [cos'è, cose]
      answer: cos'è
      hint: find-verb
      wrongHints: { cose: no-verb }
      clue: '«Che cosa è questo rumore»: si può dire?'
      clueMarks: [Che, questo rumore]
      explanation: "«Cos'è» vuol dire «cosa è»: cade la A di «cosa»."
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: Da quale parola viene «po'»?
      look: [po']
      options: [poco, poi, posto]
      answer: poco
      hint: try-word
      clue: "«Un po' di sale»: quanto sale è?"
      explanation: "«Po'» viene da «poco»: cadono le ultime due lettere."
    - id: 308
      type: gapDrag
      instruction: gap-word
      prompt: '___ una volta un re.'
      options: [C'era, Cera]
      answer: C'era
      hint: has-verb
      wrongHints: { Cera: no-verb }
      clue: Si parla di candele o di un re che viveva un tempo?
      clueMarks: [una volta]
      explanation: "«C'era» vuol dire «ci era» e ha l'apostrofo. La cera è quella delle candele."
    - id: 309
      type: choice
      instruction: choose-word
      prompt: Per cucire serve ___.
      options: [l'ago, lago]
      answer: l'ago
      hint: one-or-two
      wrongHints: { lago: other-meaning }
      clue: In «serve il filo» c'è l'articolo. Ci vuole anche qui?
      clueMarks: [cucire]
      explanation: In «l'ago» ci sono due parole, l'articolo e il nome. Il lago è pieno d'acqua.
    - id: 310
      type: gapDrag
      instruction: gap-word
      prompt: '___ ti chiami?'
      options: [Com'è, Come]
      answer: Come
      hint: find-verb
      wrongHints: { Com'è: extra-verb }
      clue: '«Come è ti chiami»: si può dire?'
      clueMarks: [chiami]
      explanation: Il verbo c'è già, è «chiami». Basta «come», senza apostrofo.
    - id: 311
      type: choice
      instruction: choose-answer
      picture: 1st-place-medal
      prompt: Quale lettera cade in «d'oro»?
      say: Una medaglia d'oro. Quale lettera cade in «d'oro»?
      look: [d'oro]
      options: [E, I, O]
      answer: I
      hint: try-letter
      clue: Una medaglia di legno, una di ferro. E questa?
      clueMarks: [<d'>oro]
      explanation: "«D'oro» vuol dire «di oro»: cade la I di «di»."
    - id: 312
      type: gapDrag
      instruction: gap-words
      prompt: '___ il riso? Ne voglio un ___.'
      options: [po', Dove, poi, Dov'è]
      answer: [Dov'è, po']
      hint: undo
      wrongHints: { Dove: no-verb, poi: other-meaning }
      clue: Prova «dove è il riso». Poi prova «un poco».
      clueMarks: [il riso, un]
      explanation: «Dov'è» vuol dire «dove è» e «po'» vuol dire «poco». L'apostrofo segna le lettere cadute.
    - id: 313
      type: gapDrag
      instruction: gap-words
      prompt: Qui ___ un ___ di neve.
      options: [poi, c'è, po', ce]
      answer: [c'è, po']
      hint: undo
      wrongHints: { poi: other-meaning, ce: no-verb }
      clue: '«Qui si trova un poco di neve»: si può dire?'
      clueMarks: [Qui, di neve]
      explanation: «C'è» vuol dire «ci è» e «po'» vuol dire «poco». L'apostrofo segna le lettere cadute.
    - id: 314
      type: gapDrag
      instruction: gap-words
      prompt: Ieri ___ la ___ piena.
      options: [l'una, cera, luna, c'era]
      answer: [c'era, luna]
      hint: undo
      wrongHints: { l'una: other-meaning, cera: no-verb }
      clue: 'Dopo «ieri» serve un verbo? Dopo «la» serve un altro articolo?'
      clueMarks: [Ieri, piena]
      explanation: "«C'era» vuol dire «ci era». «Luna» è una parola sola: niente apostrofo."
    - id: 315
      type: gapDrag
      instruction: gap-words
      prompt: Nel ___ non ___ nessuno.
      options: [c'è, l'ago, ce, lago]
      answer: [lago, c'è]
      hint: undo
      wrongHints: { l'ago: other-meaning, ce: no-verb }
      clue: Si parla di acqua o di cucito? Poi prova «non si trova nessuno».
      clueMarks: [Nel, nessuno]
      explanation: «Lago» è una parola sola. «C'è» vuol dire «ci è» e ha l'apostrofo.
    - id: 316
      type: gapDrag
      instruction: gap-words
      prompt: Mangio un ___ e ___ esco.
      options: [poi, pò, po']
      answer: [po', poi]
      misspelt: [pò]
      hint: undo-one
      wrongHints: { pò: which-mark }
      clue: '«Mangio un poco», «e poco esco»: quale si può dire?'
      clueMarks: [un, esco]
      explanation: «Po'» vuol dire «poco» e ha l'apostrofo. «Poi» vuol dire «dopo».
    - id: 317
      type: gapDrag
      instruction: gap-words
      prompt: Qui ___ una candela di ___.
      options: [cera, c'era]
      answer: [c'era, cera]
      hint: try-found
      clue: '«Qui si trovava», «di si trovava»: quale si può dire?'
      clueMarks: [Qui, di]
      explanation: «C'era» vuol dire «ci era». La cera delle candele è una parola sola.
    - id: 318
      type: gapDrag
      instruction: gap-words
      prompt: 'Prendo ___ e cucio un ___.'
      options: [lago, po', l'ago, poi]
      answer: ["l'ago", "po'"]
      hint: each-meaning
      wrongHints: { lago: other-meaning, poi: other-meaning }
      clue: "In «prendo il filo» c'è l'articolo. E qui? Poi prova «un poco»."
      clueMarks: [Prendo, un]
      explanation: «Po'» vuol dire «poco». In «l'ago» ci sono due parole, l'articolo e il nome.
    - id: 319
      type: sort
      instruction: sort-cards
      prompt: Manca «dov'è» oppure «dove»?
      groups: [Dov'è, Dove]
      options: [___ il gatto?, ___ vai?, ___ la palla?, ___ dormi?]
      answer: [___ il gatto?, ___ la palla?]
      hint: find-verb
      clue: '«Dove è il gatto», «dove è vai»: quale si può dire?'
      clueMarks: [il gatto, vai]
      explanation: "Con «il gatto» e «la palla» serve il verbo: «dov'è». «Vai» e «dormi» sono già verbi."
    - id: 320
      type: sort
      instruction: sort-cards
      prompt: Manca «com'è» oppure «come»?
      groups: [Com'è, Come]
      options: [___ stai?, ___ il tempo oggi?, ___ si gioca?, ___ lo sai?]
      answer: [___ il tempo oggi?]
      hint: find-verb
      clue: '«Come è stai», «come è il tempo»: quale si può dire?'
      clueMarks: [stai, il tempo]
      explanation: "Con «il tempo» serve il verbo: «com'è». Nelle altre carte il verbo c'è già."
    - id: 321
      type: syllable
      instruction: build-missing
      picture: droplet
      prompt: Bevo un bicchiere ___.
      say: Bevo un bicchiere d'acqua.
      options: [qua, d, ac, d']
      answer: [d', ac, qua]
      silentOptions: yes
      hint: which-mark
      clue: «Di argento» diventa «d'argento». Qui che cosa cade?
      clueMarks: [bicchiere]
      explanation: "«D'acqua» vuol dire «di acqua»: al posto della I va l'apostrofo."
    - id: 322
      type: syllable
      instruction: build-missing
      picture: one-oclock
      prompt: 'Il pranzo è pronto: è ___.'
      say: "Il pranzo è pronto: è l'una."
      options: [na, lu, u, l']
      answer: [l', u, na]
      silentOptions: yes
      hint: one-or-two
      clue: Qui si dice che ora è. Serve l'articolo, come in «sono le due»?
      clueMarks: [pranzo]
      explanation: "«L'una» è l'ora: sono due parole, con l'apostrofo. La luna è in cielo."
    - id: 323
      type: syllable
      instruction: build-missing
      picture: sun
      prompt: Che bello, ___ il sole!
      say: Che bello, c'è il sole!
      options: [è, c, c']
      answer: [c', è]
      silentOptions: yes
      hint: which-mark
      clue: Per intero è «ci è». Che cosa va al posto della I?
      clueMarks: [il sole]
      explanation: "«C'è» vuol dire «ci è»: al posto della I va l'apostrofo."
    - id: 324
      type: choice
      instruction: choose-answer
      prompt: Quale lettera cade in «dov'era»?
      look: [dov'era]
      options: [A, E, I]
      answer: E
      hint: try-letter
      clue: "«Dov'era Ugo?» Quale parola intera vuol dire «in che posto»?"
      clueMarks: [<dov'>era]
      explanation: "«Dov'era» vuol dire «dove era»: cade la E di «dove»."
