title: Pronomi interrogativi ed esclamativi
order: 2
picture: red-question-mark
restsOn: [g4-adjectives-pronouns, g2-punctuation]
rule: «Chi», «che», «quale» e «quanto» possono fare una domanda (interrogativi) o mostrare stupore (esclamativi). Se accompagnano un nome sono aggettivi. Se stanno al suo posto sono pronomi.
instructions:
  name-pronoun-kind: Che tipo di pronome c'è nella frase?
  tap-interrogative: Tocca il pronome interrogativo.
  complete-question: Completa la domanda adatta alla risposta.
  choose-question: Tocca la domanda adatta a questa risposta.
  name-first-word: Che cos'è la prima parola della frase?
  sort-by-first-word: Dividi le frasi in base alla prima parola.
hints:
  end-mark: Guarda il segno alla fine. La frase chiede qualcosa o mostra un'emozione?
  asks-or-exclaims: Una domanda finisce con «?» e aspetta una risposta. Un'esclamazione finisce con «!».
  unknown: Cerca la parola che sta al posto di quello che si vuole sapere.
  read-reply: "Leggi la risposta. Poi cerca il pronome che chiede proprio quell'informazione."
  person-or-thing: 'Questa domanda riguarda una persona o una cosa? Confrontala con la risposta.'
  amount-or-choice: Questa domanda chiede una quantità o una scelta? Confronta con la risposta.
  next-word: 'Guarda la prima parola. Se accompagna un nome è un aggettivo, altrimenti un pronome.'
  alone-or-with-noun: L'aggettivo accompagna un nome. Il pronome sta da solo, al posto del nome.
  stands-alone: 'Guarda la parola che fa la domanda. È un pronome solo se non accompagna un nome.'
  noun-and-mark: 'Guarda se la prima parola accompagna un nome. Poi guarda il segno alla fine.'
lessons:
  1:
    schema:
      - picture: red-question-mark
        term: Pronome interrogativo
        test: 'Fa una domanda: aspetta una risposta.'
        example: <Quanti:pronome> ne vuoi?
      - picture: red-exclamation-mark
        term: Pronome esclamativo
        test: "Fa un'esclamazione: mostra stupore, non chiede niente."
        example: <Quanti:pronome> ne hai presi!
      - sign: pronome
        term: Chi, che cosa, quale, quanto
        test: Stanno al posto del nome che vuoi sapere.
        example: <Chi:pronome> ride? <Ugo:nome> ride.
    steps:
      - lapis: Non so il numero dei pesci, e lo chiedo.
        show: Quanti sono<?>
        picture: fish
      - lapis: 'Aspetto una risposta: «quanti» è un pronome interrogativo.'
        show: "<Quanti:pronome> sono?\nSono tre."
        picture: fish
      - lapis: 'Ora ne vedo tanti e mi stupisco: «quanti» è un pronome esclamativo.'
        show: Oh, <quanti:pronome> sono<!>
        picture: fish
    practice:
      lapis: 'Ora prova tu. Questa frase aspetta una risposta: tocca «Interrogativo».'
      type: choice
      prompt: Chi ha preso la colla?
      options: [Interrogativo, Esclamativo]
      answer: Interrogativo
      explanation: '«Chi» chiede il nome di una persona: è un pronome interrogativo.'
      signs: { Chi: pronome }
  2:
    schema:
      - picture: bust-in-silhouette
        term: Chi
        test: La risposta è una persona.
        example: <Chi:pronome> suona? Il nonno.
      - picture: package
        term: Che cosa
        test: La risposta è una cosa o un'azione.
        example: <Che cosa:pronome> cerchi? La gomma.
      - picture: input-numbers
        term: Quanto, quanti, quante
        test: La risposta è un numero o una quantità.
        example: <Quanti:pronome> ne prendi? Sei.
      - picture: check-box-with-check
        term: Quale, quali
        test: La risposta sceglie tra più cose.
        example: <Quale:pronome> metti? Quello giallo.
    steps:
      - lapis: Manca l'inizio della domanda. Leggo prima la risposta.
        show: "___ ne compri?\n<Quattro>."
      - lapis: 'Quattro non è una persona e non è una cosa: è un numero.'
        show: "___ ne compri?\nQuattro: <un numero>."
        silent: yes
      - lapis: Per sapere un numero chiedo «quanti».
        show: "<Quanti:pronome> ne compri?\nQuattro."
    practice:
      lapis: 'Ora prova tu. Il maestro è una persona: scegli «Chi».'
      type: gapDrag
      prompt: "«___ è entrato?»\n«Il maestro.»"
      options: [Quanto, Chi, Che cosa]
      answer: Chi
      explanation: 'Il maestro è una persona: la domanda comincia con «chi».'
      signs: { Chi: pronome }
  3:
    schema:
      - sign: aggettivo
        term: Aggettivo
        test: Accompagna un nome, che viene subito dopo.
        example: <Quale:aggettivo> <gelato:nome> scegli?
      - sign: pronome
        term: Pronome
        test: "Sta al posto del nome: subito dopo il nome non c'è."
        example: <Quale:pronome> scegli?
      - picture: red-question-mark
        term: Interrogativo o esclamativo
        test: Chiede? È interrogativo. Mostra stupore? È esclamativo.
        example: Quanta pasta vuoi<?> Quanta pasta<!>
    steps:
      - lapis: Guardo la parola subito dopo «quante». È «mele», un nome.
        show: Quante <mele:nome> vuoi?
        picture: red-apple
      - lapis: '«Quante» accompagna il nome e fa una domanda: è un aggettivo interrogativo.'
        show: <Quante:aggettivo> <mele:nome> vuoi?
        picture: red-apple
        silent: yes
      - lapis: 'Tolgo il nome. Ora «quante» sta al suo posto: è un pronome interrogativo.'
        show: <Quante:pronome> ne vuoi?
        picture: red-apple
    practice:
      lapis: "Ora prova tu. C'è un nome e c'è stupore: tocca «Aggettivo esclamativo»."
      type: choice
      prompt: Che caldo!
      options: [Pronome esclamativo, Aggettivo esclamativo]
      answer: Aggettivo esclamativo
      explanation: "«Che» accompagna il nome «caldo» in un'esclamazione: è un aggettivo esclamativo."
      signs: { Che: aggettivo }
levels:
  1:
    - id: 101
      type: choice
      instruction: name-pronoun-kind
      picture: light-bulb
      prompt: Chi ha spento la luce?
      say: Chi ha spento la luce?
      look: [Chi]
      options: [Interrogativo, Esclamativo]
      answer: Interrogativo
      hint: end-mark
      wrongHints: { Esclamativo: asks-or-exclaims }
      clue: Qualcuno deve rispondere con un nome, oppure no?
      clueMarks: [luce<?>]
      explanation: '«Chi» chiede il nome di una persona: è un pronome interrogativo.'
      signs: { Chi: pronome }
    - id: 102
      type: sort
      instruction: sort-sentences
      prompt: Domanda o esclamazione?
      groups: [Domanda, Esclamazione]
      options: [Quanti siete!, 'Chi bussa?', 'Quale vuoi?', Quante ne vedo!]
      answer: ['Chi bussa?', 'Quale vuoi?']
      hint: end-mark
      wrongHints:
        {
          Quanti siete!: asks-or-exclaims,
          'Chi bussa?': asks-or-exclaims,
          'Quale vuoi?': asks-or-exclaims,
          Quante ne vedo!: asks-or-exclaims,
        }
      clue: A «Chi bussa?» puoi rispondere? E a «Quanti siete!»?
      clueMarks: [bussa<?>, siete<!>]
      explanation: Le frasi con «bussa» e «vuoi» aspettano una risposta. Le altre mostrano sorpresa.
      signs: { Chi: pronome, Quanti: pronome }
    - id: 103
      type: choice
      instruction: name-pronoun-kind
      picture: spiral-shell
      prompt: 'Belle le conchiglie: quante ne hai trovate!'
      say: 'Belle le conchiglie: quante ne hai trovate!'
      look: [quante]
      options: [Interrogativo, Esclamativo]
      answer: Esclamativo
      hint: end-mark
      wrongHints: { Interrogativo: asks-or-exclaims }
      clue: Chiedo il numero delle conchiglie o mi stupisco?
      clueMarks: [trovate<!>]
      explanation: '«Quante» mostra stupore per le conchiglie: è un pronome esclamativo.'
      signs: { quante: pronome }
    - id: 104
      type: tapWord
      instruction: tap-interrogative
      picture: deciduous-tree
      prompt: Chi viene al parco domani?
      say: Chi viene al parco domani?
      options: [Chi, viene, al, parco, domani]
      answer: Chi
      hint: unknown
      clue: '«Ugo viene al parco»: quale parola è al posto di Ugo?'
      clueMarks: [viene]
      explanation: '«Chi» sta al posto della persona che viene al parco.'
      signs: { Chi: pronome }
    - id: 105
      type: sort
      instruction: sort-sentences
      prompt: Domanda o esclamazione?
      groups: [Domanda, Esclamazione]
      options: ['Che cosa leggi?', Quante ne porti!, Quanti ne hai letti!, Ma che dici!]
      answer: ['Che cosa leggi?']
      hint: end-mark
      wrongHints:
        {
          'Che cosa leggi?': asks-or-exclaims,
          Quante ne porti!: asks-or-exclaims,
          Quanti ne hai letti!: asks-or-exclaims,
          Ma che dici!: asks-or-exclaims,
        }
      clue: A «Che cosa leggi?» puoi rispondere? E a «Ma che dici!»?
      clueMarks: [leggi<?>, dici<!>]
      explanation: Solo la frase con «leggi» aspetta una risposta. Le altre mostrano stupore.
      signs: { Che cosa: pronome, Quanti: pronome }
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: In «Quale preferisci?» c'è un pronome interrogativo.
      answer: Vero
      hint: end-mark
      clue: Posso rispondere «Quello rosso». Era una domanda?
      clueMarks: [preferisci<?>]
      explanation: '«Quale» chiede di scegliere e aspetta una risposta: è interrogativo.'
      signs: { Quale: pronome }
    - id: 107
      type: choice
      instruction: name-pronoun-kind
      prompt: 'Oh, chi si rivede!'
      look: [chi]
      options: [Interrogativo, Esclamativo]
      answer: Esclamativo
      hint: end-mark
      wrongHints: { Interrogativo: asks-or-exclaims }
      clue: 'Dico «Oh»: faccio una domanda o mi stupisco?'
      clueMarks: [Oh, rivede<!>]
      explanation: '«Chi» mostra sorpresa e non aspetta una risposta: è un pronome esclamativo.'
      signs: { chi: pronome }
    - id: 108
      type: tapWord
      instruction: tap-interrogative
      picture: t-shirt
      prompt: Tra queste magliette, quale scegli?
      say: Tra queste magliette, quale scegli?
      options: [Tra, queste, magliette, quale, scegli]
      answer: quale
      hint: unknown
      clue: '«Scegli la rossa»: quale parola è al posto di «la rossa»?'
      clueMarks: [scegli]
      explanation: '«Quale» sta al posto della maglietta da scegliere e fa la domanda.'
      signs: { quale: pronome }
    - id: 109
      type: sort
      instruction: sort-sentences
      prompt: Domanda o esclamazione?
      groups: [Domanda, Esclamazione]
      options: ['Quali compri?', Quanti sono caduti!, 'Quanti restano?', 'Chi ha vinto?']
      answer: ['Quali compri?', 'Quanti restano?', 'Chi ha vinto?']
      hint: end-mark
      wrongHints:
        {
          'Quali compri?': asks-or-exclaims,
          Quanti sono caduti!: asks-or-exclaims,
          'Quanti restano?': asks-or-exclaims,
          'Chi ha vinto?': asks-or-exclaims,
        }
      clue: «Quanti restano?» chiede un numero? E «Quanti sono caduti!»?
      clueMarks: [restano<?>, caduti<!>]
      explanation: La frase con «caduti» mostra stupore. Le altre tre aspettano una risposta.
      signs: { Quanti: pronome, Chi: pronome }
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: In «Quanti ne hai mangiati!» c'è un pronome interrogativo.
      answer: Falso
      hint: end-mark
      clue: Voglio sapere un numero oppure mi stupisco?
      clueMarks: [mangiati<!>]
      explanation: '«Quanti» qui mostra stupore e non chiede un numero: è esclamativo.'
      signs: { Quanti: pronome }
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un pronome esclamativo?
      options: ['Quante sono arrivate?', Quante sono arrivate!]
      answer: Quante sono arrivate!
      hint: end-mark
      wrongHints: { 'Quante sono arrivate?': asks-or-exclaims }
      clue: Una frase chiede un numero. Quale mostra stupore?
      clueMarks: [arrivate<?>, arrivate<!>]
      explanation: 'Con il punto esclamativo, «quante» mostra stupore: è un pronome esclamativo.'
      signs: { Quante: pronome }
    - id: 112
      type: tapWord
      instruction: tap-interrogative
      prompt: Con chi parla la maestra?
      options: [Con, chi, parla, la, maestra]
      answer: chi
      hint: unknown
      clue: '«Parla con Lia»: quale parola è al posto di Lia?'
      clueMarks: [parla]
      explanation: '«Chi» sta al posto della persona con cui parla la maestra.'
      signs: { chi: pronome }
  2:
    - id: 201
      type: gapDrag
      instruction: complete-question
      prompt: "«___ ha telefonato?»\n«La zia.»"
      options: [Chi, Quanto, Che cosa]
      answer: Chi
      hint: read-reply
      wrongHints: { Che cosa: person-or-thing }
      clue: 'La zia è una persona, una cosa o una quantità?'
      clueMarks: [La zia]
      explanation: 'La zia è una persona: la domanda comincia con «chi».'
      signs: { Chi: pronome }
    - id: 202
      type: gapDrag
      instruction: complete-question
      prompt: "«___ aspetti?»\n«Un pacco.»"
      options: [Chi, Che cosa, Quanto]
      answer: Che cosa
      hint: read-reply
      wrongHints: { Chi: person-or-thing }
      clue: Un pacco è una persona, una cosa o un numero?
      clueMarks: [Un pacco]
      explanation: 'Un pacco è una cosa: la domanda comincia con «che cosa».'
      signs: { Che cosa: pronome }
    - id: 203
      type: gapDrag
      instruction: complete-question
      prompt: "«___ siete in classe?»\n«Ventidue.»"
      options: [Chi, Quali, Quanti]
      answer: Quanti
      hint: read-reply
      wrongHints: { Quali: amount-or-choice }
      clue: '«Ventidue» è un numero. Con quale parola chiedi un numero?'
      clueMarks: [Ventidue]
      explanation: 'Ventidue è una quantità: la domanda comincia con «quanti».'
      signs: { Quanti: pronome }
    - id: 204
      type: choice
      instruction: choose-question
      prompt: Ho incontrato Samir.
      options: ['Quanti ne hai incontrati?', 'Chi hai incontrato?', 'Che cosa hai incontrato?']
      answer: Chi hai incontrato?
      hint: read-reply
      wrongHints: { Che cosa hai incontrato?: person-or-thing }
      clue: Samir è un mio amico. Quale domanda chiede il suo nome?
      clueMarks: [Samir]
      explanation: 'Samir è una persona: per saperlo si chiede «chi».'
      signs: { Chi: pronome }
    - id: 205
      type: gapDrag
      instruction: complete-question
      prompt: "«___ vuoi?»\n«Quello blu.»"
      options: [Quale, Quanto]
      answer: Quale
      hint: read-reply
      wrongHints: { Quanto: amount-or-choice }
      clue: 'Dico «quello blu»: conto qualcosa o faccio una scelta?'
      clueMarks: [Quello blu]
      explanation: '«Quello blu» è una scelta tra più cose: la domanda comincia con «quale».'
      signs: { Quale: pronome }
    - id: 206
      type: gapDrag
      instruction: complete-question
      prompt: "«Con ___ studi?»\n«Con mio cugino.»"
      options: [che cosa, chi, quanti]
      answer: chi
      hint: read-reply
      wrongHints: { che cosa: person-or-thing }
      clue: Mio cugino è una persona, una cosa o un numero?
      clueMarks: [mio cugino]
      explanation: 'Il cugino è una persona: si chiede «con chi».'
      signs: { chi: pronome }
    - id: 207
      type: choice
      instruction: choose-question
      picture: egg
      prompt: Di uova ne servono tre.
      say: Di uova ne servono tre.
      options: ['Quali servono?', 'A chi servono?', 'Quante ne servono?']
      answer: Quante ne servono?
      hint: read-reply
      wrongHints: { Quali servono?: amount-or-choice }
      clue: 'Ho contato le uova: sono tre. Quale domanda chiede un numero?'
      clueMarks: [tre]
      explanation: 'Tre è una quantità: per saperla si chiede «quante».'
      signs: { Quante: pronome }
    - id: 208
      type: gapDrag
      instruction: complete-question
      prompt: "«___ fai?»\n«Riordino la stanza.»"
      options: [Che cosa, Chi, Quale]
      answer: Che cosa
      hint: read-reply
      clue: «Riordino» è una persona, un'azione o una scelta?
      clueMarks: [Riordino]
      explanation: "Riordinare è un'azione: la domanda comincia con «che cosa»."
      signs: { Che cosa: pronome }
    - id: 209
      type: choice
      instruction: choose-question
      picture: flashlight
      prompt: Nel cassetto c'è una torcia.
      say: Nel cassetto c'è una torcia.
      options: ["Chi c'è nel cassetto?", "Che cosa c'è nel cassetto?", 'Quante sono nel cassetto?']
      answer: Che cosa c'è nel cassetto?
      hint: read-reply
      wrongHints: { Chi c'è nel cassetto?: person-or-thing }
      clue: 'La torcia è un oggetto. Quale domanda fai per un oggetto?'
      clueMarks: [una torcia]
      explanation: 'La torcia è una cosa: per saperlo si chiede «che cosa».'
      signs: { Che cosa: pronome }
    - id: 210
      type: gapDrag
      instruction: complete-question
      prompt: "«___ ne vuoi?»\n«Mezzo chilo.»"
      options: [Quale, Chi, Quanto]
      answer: Quanto
      hint: read-reply
      wrongHints: { Quale: amount-or-choice }
      clue: Mezzo chilo è un peso. Con quale parola chiedi un peso?
      clueMarks: [Mezzo chilo]
      explanation: 'Mezzo chilo è una quantità: la domanda comincia con «quanto».'
      signs: { Quanto: pronome }
    - id: 211
      type: choice
      instruction: choose-question
      prompt: I miei guanti sono quelli a righe.
      options: ['Quali sono i tuoi?', 'Quanti sono i tuoi?', 'Chi sono i tuoi?']
      answer: Quali sono i tuoi?
      hint: read-reply
      wrongHints: { Quanti sono i tuoi?: amount-or-choice, 'Chi sono i tuoi?': person-or-thing }
      clue: '«Quelli a righe»: conto i guanti o li scelgo tra tanti?'
      clueMarks: [quelli a righe]
      explanation: '«Quelli a righe» indica alcuni guanti tra tanti: si chiede «quali».'
      signs: { Quali: pronome }
    - id: 212
      type: gapDrag
      instruction: complete-question
      prompt: "«Di ___ è la felpa?»\n«È di Irene.»"
      options: [chi, che cosa]
      answer: chi
      hint: read-reply
      wrongHints: { che cosa: person-or-thing }
      clue: 'Irene è una bambina. Quale pronome usi per le persone?'
      clueMarks: [Irene]
      explanation: 'Irene è la persona che possiede la felpa: si chiede «di chi».'
      signs: { chi: pronome }
  3:
    - id: 301
      type: choice
      instruction: name-first-word
      prompt: Quale strada porta alla stazione?
      look: [Quale]
      options: [Pronome interrogativo, Aggettivo interrogativo]
      answer: Aggettivo interrogativo
      hint: next-word
      wrongHints: { Pronome interrogativo: alone-or-with-noun }
      clue: Dopo «quale» c'è «strada». È un nome?
      clueMarks: [strada]
      explanation: '«Quale» accompagna il nome «strada»: è un aggettivo interrogativo.'
      signs: { Quale: aggettivo, strada: nome }
    - id: 302
      type: choice
      instruction: name-first-word
      prompt: Chi ha portato il pallone?
      look: [Chi]
      options: [Pronome interrogativo, Aggettivo interrogativo]
      answer: Pronome interrogativo
      hint: next-word
      wrongHints: { Aggettivo interrogativo: alone-or-with-noun }
      clue: Dopo «chi» c'è «ha portato». È un nome?
      clueMarks: [ha portato]
      explanation: '«Chi» sta da solo, al posto di un nome: è un pronome interrogativo.'
      signs: { Chi: pronome }
    - id: 303
      type: sort
      instruction: sort-by-first-word
      prompt: Pronome o aggettivo?
      groups: [Pronome, Aggettivo]
      options: ['Che ore sono?', 'Chi canta?', 'Quale prendi?', 'Quanti anni hai?']
      answer: ['Chi canta?', 'Quale prendi?']
      hint: next-word
      wrongHints:
        {
          'Che ore sono?': alone-or-with-noun,
          'Chi canta?': alone-or-with-noun,
          'Quale prendi?': alone-or-with-noun,
          'Quanti anni hai?': alone-or-with-noun,
        }
      clue: 'Dopo la prima parola: «ore» è un nome? E «canta»?'
      clueMarks: [ore, canta]
      explanation: '«Chi» e «quale» stanno da soli. «Che» e «quanti» accompagnano «ore» e «anni».'
      signs: { Che: aggettivo, Chi: pronome, Quale: pronome }
    - id: 304
      type: choice
      instruction: name-first-word
      picture: night-with-stars
      prompt: Quante stelle brillano stasera!
      say: Quante stelle brillano stasera!
      look: [Quante]
      options: [Pronome esclamativo, Aggettivo esclamativo, Aggettivo interrogativo]
      answer: Aggettivo esclamativo
      hint: noun-and-mark
      wrongHints: { Pronome esclamativo: alone-or-with-noun, Aggettivo interrogativo: asks-or-exclaims }
      clue: «Stelle» è un nome? E la frase chiede o mostra stupore?
      clueMarks: [stelle, stasera<!>]
      explanation: "«Quante» accompagna «stelle» in un'esclamazione: è un aggettivo esclamativo."
      signs: { Quante: aggettivo, stelle: nome }
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: In «Che musica ascolti?», «che» è un pronome.
      look: [che]
      answer: Falso
      hint: stands-alone
      clue: Dopo «che» c'è «musica». È un nome?
      clueMarks: [musica]
      explanation: '«Che» accompagna il nome «musica»: è un aggettivo interrogativo.'
      signs: { Che: aggettivo, musica: nome }
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «quanti» è un pronome?
      look: [quanti]
      options: ['Quanti alunni vanno in gita?', 'Quanti vanno in gita?', 'Quanti panini porti in gita?']
      answer: Quanti vanno in gita?
      hint: stands-alone
      wrongHints:
        {
          'Quanti alunni vanno in gita?': alone-or-with-noun,
          'Quanti panini porti in gita?': alone-or-with-noun,
        }
      clue: 'Alunni, vanno, panini: quale non è un nome?'
      clueMarks: [alunni, vanno, panini]
      explanation: 'Davanti a «vanno», «quanti» sta da solo, al posto di un nome: è un pronome.'
      signs: { <Quanti> vanno: pronome }
    - id: 307
      type: sort
      instruction: sort-by-first-word
      prompt: Pronome o aggettivo?
      groups: [Pronome, Aggettivo]
      options: [Quanti siamo!, Quanta neve!, 'Quali colori usi?', Che vento!]
      answer: [Quanti siamo!]
      hint: next-word
      wrongHints:
        {
          Quanti siamo!: alone-or-with-noun,
          Quanta neve!: alone-or-with-noun,
          'Quali colori usi?': alone-or-with-noun,
          Che vento!: alone-or-with-noun,
        }
      clue: 'Dopo la prima parola: «neve» è un nome? E «siamo»?'
      clueMarks: [neve, siamo]
      explanation: '«Quanti» sta da solo. Le altre parole accompagnano «vento», «neve» e «colori».'
      signs: { Quanti: pronome, Quanta: aggettivo, Che: aggettivo }
    - id: 308
      type: choice
      instruction: name-first-word
      prompt: Quanti ne hai costruiti!
      look: [Quanti]
      options: [Pronome interrogativo, Aggettivo esclamativo, Pronome esclamativo]
      answer: Pronome esclamativo
      hint: noun-and-mark
      wrongHints: { Pronome interrogativo: asks-or-exclaims, Aggettivo esclamativo: alone-or-with-noun }
      clue: "Dopo «quanti» leggo «ne hai»: c'è un nome? Chiedo o mi stupisco?"
      clueMarks: [ne hai, costruiti<!>]
      explanation: "«Quanti» sta da solo in un'esclamazione: è un pronome esclamativo."
      signs: { Quanti: pronome }
    - id: 309
      type: trueFalse
      instruction: true-false
      prompt: In «Quali metti in valigia?», «quali» è un pronome.
      look: [quali]
      answer: Vero
      hint: stands-alone
      clue: Dopo «quali» c'è «metti». È un nome o un verbo?
      clueMarks: [metti]
      explanation: "Dopo «quali» c'è il verbo «metti», non un nome: è un pronome."
      signs: { Quali: pronome, metti: verbo }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «che» è un aggettivo?
      look: [che]
      options: ['Che gioco facciamo?', 'Che facciamo dopo cena?', 'Che succede in cortile?']
      answer: Che gioco facciamo?
      hint: next-word
      wrongHints:
        { 'Che facciamo dopo cena?': alone-or-with-noun, 'Che succede in cortile?': alone-or-with-noun }
      clue: 'Gioco, facciamo, succede: quale qui è un nome?'
      clueMarks: [gioco, facciamo, succede]
      explanation: '«Che» accompagna il nome «gioco»: lì è un aggettivo.'
      signs: { <Che> gioco: aggettivo }
    - id: 311
      type: sort
      instruction: sort-by-first-word
      prompt: Pronome o aggettivo?
      groups: [Pronome, Aggettivo]
      options: ['Quante partono?', 'Chi manca?', 'Che vuoi?', 'Quale autobus passa?']
      answer: ['Quante partono?', 'Chi manca?', 'Che vuoi?']
      hint: next-word
      wrongHints:
        {
          'Quante partono?': alone-or-with-noun,
          'Chi manca?': alone-or-with-noun,
          'Che vuoi?': alone-or-with-noun,
          'Quale autobus passa?': alone-or-with-noun,
        }
      clue: 'Dopo la prima parola: «autobus» è un nome? E «manca»?'
      clueMarks: [autobus, manca]
      explanation: '«Quale» accompagna il nome «autobus». «Che», «chi» e «quante» stanno da soli.'
      signs: { Quale: aggettivo, Chi: pronome }
    - id: 312
      type: choice
      instruction: name-first-word
      prompt: Quanta farina serve per la pizza?
      look: [Quanta]
      options: [Pronome interrogativo, Aggettivo esclamativo, Aggettivo interrogativo]
      answer: Aggettivo interrogativo
      hint: noun-and-mark
      wrongHints: { Pronome interrogativo: alone-or-with-noun, Aggettivo esclamativo: asks-or-exclaims }
      clue: «Farina» è un nome? E la frase chiede o mostra stupore?
      clueMarks: [farina, pizza<?>]
      explanation: '«Quanta» accompagna «farina» in una domanda: è un aggettivo interrogativo.'
      signs: { Quanta: aggettivo, farina: nome }
