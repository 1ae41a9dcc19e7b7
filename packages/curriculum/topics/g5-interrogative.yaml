title: Pronomi interrogativi ed esclamativi
order: 2
picture: red-question-mark
rule: '«Chi», «che», «quale» e «quanto» sono interrogativi nelle domande ed esclamativi nelle esclamazioni. Da soli sono pronomi. «Che», «quale» e «quanto» con un nome sono aggettivi.'
example: Quanti siete? Quanti siete! Quanti amici hai?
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
  read-reply: 'Leggi la risposta: dice una persona, una cosa, una quantità o una scelta?'
  person-or-thing: "«Chi» chiede una persona. «Che cosa» chiede una cosa o un'azione."
  amount-or-choice: '«Quanto» e «quanti» chiedono una quantità. «Quale» e «quali» chiedono di scegliere.'
  next-word: Guarda la parola che fa la domanda o l'esclamazione. Subito dopo c'è un nome?
  alone-or-with-noun: L'aggettivo accompagna un nome. Il pronome sta da solo, al posto del nome.
levels:
  1:
    - id: 101
      type: choice
      instruction: name-pronoun-kind
      prompt: Chi ha spento la luce?
      options: [Interrogativo, Esclamativo]
      answer: Interrogativo
      hint: end-mark
      wrongHints: { Esclamativo: asks-or-exclaims }
      explanation: '«Chi» chiede il nome di una persona: è un pronome interrogativo.'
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
      explanation: Le frasi con «bussa» e «vuoi» aspettano una risposta. Le altre mostrano sorpresa.
    - id: 103
      type: choice
      instruction: name-pronoun-kind
      prompt: Di conchiglie, quante ne hai trovate!
      options: [Interrogativo, Esclamativo]
      answer: Esclamativo
      hint: end-mark
      wrongHints: { Interrogativo: asks-or-exclaims }
      explanation: '«Quante» mostra stupore per le conchiglie: è un pronome esclamativo.'
    - id: 104
      type: tapWord
      instruction: tap-interrogative
      prompt: Chi viene al parco domani?
      options: [Chi, viene, al, parco, domani]
      answer: Chi
      hint: unknown
      explanation: '«Chi» sta al posto della persona che viene al parco.'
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
      explanation: Solo la frase con «leggi» aspetta una risposta. Le altre mostrano stupore.
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: In «Quale preferisci?» c'è un pronome interrogativo.
      answer: Vero
      hint: end-mark
      explanation: '«Quale» chiede di scegliere e aspetta una risposta: è interrogativo.'
    - id: 107
      type: choice
      instruction: name-pronoun-kind
      prompt: Oh, chi è arrivato!
      options: [Interrogativo, Esclamativo]
      answer: Esclamativo
      hint: end-mark
      wrongHints: { Interrogativo: asks-or-exclaims }
      explanation: '«Chi» mostra sorpresa e non aspetta una risposta: è un pronome esclamativo.'
    - id: 108
      type: tapWord
      instruction: tap-interrogative
      prompt: Tra queste magliette, quale scegli?
      options: [Tra, queste, magliette, quale, scegli]
      answer: quale
      hint: unknown
      explanation: '«Quale» sta al posto della maglietta da scegliere e fa la domanda.'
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
      explanation: La frase con «caduti» mostra stupore. Le altre tre aspettano una risposta.
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: In «Quanti ne hai mangiati!» c'è un pronome interrogativo.
      answer: Falso
      hint: end-mark
      explanation: '«Quanti» qui mostra stupore e non chiede un numero: è esclamativo.'
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un pronome esclamativo?
      options: ['Quante sono arrivate?', Quante sono arrivate!]
      answer: Quante sono arrivate!
      hint: end-mark
      wrongHints: { 'Quante sono arrivate?': asks-or-exclaims }
      explanation: 'Con il punto esclamativo, «quante» mostra stupore: è un pronome esclamativo.'
    - id: 112
      type: tapWord
      instruction: tap-interrogative
      prompt: Con chi parla la maestra?
      options: [Con, chi, parla, la, maestra]
      answer: chi
      hint: unknown
      explanation: '«Chi» sta al posto della persona con cui parla la maestra.'
  2:
    - id: 201
      type: gapDrag
      instruction: complete-question
      prompt: "«___ ha telefonato?»\n«La zia.»"
      options: [Chi, Quanto, Che cosa]
      answer: Chi
      hint: read-reply
      wrongHints: { Quanto: amount-or-choice, Che cosa: person-or-thing }
      explanation: 'La zia è una persona: la domanda comincia con «chi».'
    - id: 202
      type: gapDrag
      instruction: complete-question
      prompt: "«___ bevi?»\n«Una spremuta.»"
      options: [Chi, Che cosa, Quanti]
      answer: Che cosa
      hint: read-reply
      wrongHints: { Chi: person-or-thing, Quanti: amount-or-choice }
      explanation: 'Una spremuta è una cosa: la domanda comincia con «che cosa».'
    - id: 203
      type: gapDrag
      instruction: complete-question
      prompt: "«___ siete in classe?»\n«Ventidue.»"
      options: [Chi, Quali, Quanti]
      answer: Quanti
      hint: read-reply
      wrongHints: { Chi: person-or-thing, Quali: amount-or-choice }
      explanation: 'Ventidue è una quantità: la domanda comincia con «quanti».'
    - id: 204
      type: choice
      instruction: choose-question
      prompt: Ho incontrato Samir.
      options: ['Quanti ne hai incontrati?', 'Chi hai incontrato?', 'Che cosa hai incontrato?']
      answer: Chi hai incontrato?
      hint: read-reply
      wrongHints:
        { 'Quanti ne hai incontrati?': amount-or-choice, 'Che cosa hai incontrato?': person-or-thing }
      explanation: 'Samir è una persona: per saperlo si chiede «chi».'
    - id: 205
      type: gapDrag
      instruction: complete-question
      prompt: "«___ dei due vuoi?»\n«Quello blu.»"
      options: [Quale, Quanto]
      answer: Quale
      hint: read-reply
      wrongHints: { Quanto: amount-or-choice }
      explanation: '«Quello blu» è una scelta tra due cose: la domanda comincia con «quale».'
    - id: 206
      type: gapDrag
      instruction: complete-question
      prompt: "«Con ___ studi?»\n«Con mio cugino.»"
      options: [che cosa, chi, quanti]
      answer: chi
      hint: read-reply
      wrongHints: { che cosa: person-or-thing, quanti: amount-or-choice }
      explanation: 'Il cugino è una persona: si chiede «con chi».'
    - id: 207
      type: choice
      instruction: choose-question
      prompt: Di uova ne servono tre.
      options: ['Quali servono?', 'A chi servono?', 'Quante ne servono?']
      answer: Quante ne servono?
      hint: read-reply
      wrongHints: { 'Quali servono?': amount-or-choice, 'A chi servono?': person-or-thing }
      explanation: 'Tre è una quantità: per saperla si chiede «quante».'
    - id: 208
      type: gapDrag
      instruction: complete-question
      prompt: "«___ fai?»\n«Riordino la stanza.»"
      options: [Che cosa, Chi, Quale]
      answer: Che cosa
      hint: read-reply
      wrongHints: { Chi: person-or-thing, Quale: amount-or-choice }
      explanation: "Riordinare è un'azione: la domanda comincia con «che cosa»."
    - id: 209
      type: choice
      instruction: choose-question
      prompt: Nel cassetto c'è una torcia.
      options: ["Chi c'è nel cassetto?", "Che cosa c'è nel cassetto?", 'Quante sono nel cassetto?']
      answer: Che cosa c'è nel cassetto?
      hint: read-reply
      wrongHints: { "Chi c'è nel cassetto?": person-or-thing, 'Quante sono nel cassetto?': amount-or-choice }
      explanation: 'La torcia è una cosa: per saperlo si chiede «che cosa».'
    - id: 210
      type: gapDrag
      instruction: complete-question
      prompt: "«___ ne vuoi?»\n«Mezzo chilo.»"
      options: [Quale, Chi, Quanto]
      answer: Quanto
      hint: read-reply
      wrongHints: { Quale: amount-or-choice, Chi: person-or-thing }
      explanation: 'Mezzo chilo è una quantità: la domanda comincia con «quanto».'
    - id: 211
      type: choice
      instruction: choose-question
      prompt: I miei guanti sono quelli a righe.
      options: ['Quali sono i tuoi?', 'Quanti sono i tuoi?', 'Chi sono i tuoi?']
      answer: Quali sono i tuoi?
      hint: read-reply
      wrongHints: { 'Quanti sono i tuoi?': amount-or-choice, 'Chi sono i tuoi?': person-or-thing }
      explanation: '«Quelli a righe» indica alcuni guanti tra tanti: si chiede «quali».'
    - id: 212
      type: gapDrag
      instruction: complete-question
      prompt: "«Di ___ è la felpa?»\n«È di Irene.»"
      options: [chi, che cosa]
      answer: chi
      hint: read-reply
      wrongHints: { che cosa: person-or-thing }
      explanation: 'Irene è la persona che possiede la felpa: si chiede «di chi».'
  3:
    - id: 301
      type: choice
      instruction: name-first-word
      prompt: Quale strada porta alla stazione?
      options: [Pronome interrogativo, Aggettivo interrogativo]
      answer: Aggettivo interrogativo
      hint: next-word
      wrongHints: { Pronome interrogativo: alone-or-with-noun }
      explanation: '«Quale» accompagna il nome «strada»: è un aggettivo interrogativo.'
    - id: 302
      type: choice
      instruction: name-first-word
      prompt: Chi ha portato il pallone?
      options: [Pronome interrogativo, Aggettivo interrogativo]
      answer: Pronome interrogativo
      hint: next-word
      wrongHints: { Aggettivo interrogativo: alone-or-with-noun }
      explanation: '«Chi» sta da solo, al posto di un nome: è un pronome interrogativo.'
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
      explanation: '«Chi» e «quale» stanno da soli. «Che» e «quanti» accompagnano «ore» e «anni».'
    - id: 304
      type: choice
      instruction: name-first-word
      prompt: Quante stelle brillano stasera!
      options: [Pronome esclamativo, Aggettivo esclamativo, Aggettivo interrogativo]
      answer: Aggettivo esclamativo
      hint: next-word
      wrongHints: { Pronome esclamativo: alone-or-with-noun, Aggettivo interrogativo: asks-or-exclaims }
      explanation: "«Quante» accompagna «stelle» in un'esclamazione: è un aggettivo esclamativo."
    - id: 305
      type: trueFalse
      instruction: true-false
      prompt: In «Che musica ascolti?», «che» è un pronome.
      answer: Falso
      hint: next-word
      explanation: '«Che» accompagna il nome «musica»: è un aggettivo interrogativo.'
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «quanti» è un pronome?
      options: ['Quanti alunni vanno in gita?', 'Quanti vanno in gita?', 'Quanti panini porti in gita?']
      answer: Quanti vanno in gita?
      hint: next-word
      wrongHints:
        {
          'Quanti alunni vanno in gita?': alone-or-with-noun,
          'Quanti panini porti in gita?': alone-or-with-noun,
        }
      explanation: 'Davanti a «vanno», «quanti» sta da solo, al posto di un nome: è un pronome.'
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
      explanation: '«Quanti» sta da solo. Le altre parole accompagnano «vento», «neve» e «colori».'
    - id: 308
      type: choice
      instruction: name-first-word
      prompt: Quanti ne hai costruiti!
      options: [Pronome interrogativo, Aggettivo esclamativo, Pronome esclamativo]
      answer: Pronome esclamativo
      hint: next-word
      wrongHints: { Pronome interrogativo: asks-or-exclaims, Aggettivo esclamativo: alone-or-with-noun }
      explanation: "«Quanti» sta da solo in un'esclamazione: è un pronome esclamativo."
    - id: 309
      type: trueFalse
      instruction: true-false
      prompt: In «Quali metti in valigia?», «quali» è un pronome.
      answer: Vero
      hint: next-word
      explanation: "Dopo «quali» c'è il verbo «metti», non un nome: è un pronome."
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «che» è un aggettivo?
      options: ['Che gioco facciamo?', 'Che facciamo dopo cena?', 'Che succede in cortile?']
      answer: Che gioco facciamo?
      hint: next-word
      wrongHints:
        { 'Che facciamo dopo cena?': alone-or-with-noun, 'Che succede in cortile?': alone-or-with-noun }
      explanation: '«Che» accompagna il nome «gioco»: lì è un aggettivo.'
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
      explanation: '«Quale» accompagna il nome «autobus». «Che», «chi» e «quante» stanno da soli.'
    - id: 312
      type: choice
      instruction: name-first-word
      prompt: Quanta farina serve per la pizza?
      options: [Pronome interrogativo, Aggettivo esclamativo, Aggettivo interrogativo]
      answer: Aggettivo interrogativo
      hint: next-word
      wrongHints: { Pronome interrogativo: alone-or-with-noun, Aggettivo esclamativo: asks-or-exclaims }
      explanation: '«Quanta» accompagna «farina» in una domanda: è un aggettivo interrogativo.'
