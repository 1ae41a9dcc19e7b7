title: I complementi indiretti
order: 10
picture: compass
restsOn: [g3-direct-object, g3-prepositions]
rule: 'I complementi indiretti di solito iniziano con una preposizione. Li riconosci dalla domanda: dove (luogo), quando (tempo), di chi (specificazione), a chi (termine), con chi (compagnia).'
instructions:
  tap-where: Tocca la parte che dice dove.
  tap-when: Tocca la parte che dice quando.
  tap-whose: Tocca la parte che dice di chi.
  tap-to-whom: Tocca la parte che dice a chi.
  tap-with-whom: Tocca la parte che dice con chi.
  tap-means: Tocca il complemento di mezzo.
  tap-cause: Tocca il complemento di causa.
hints:
  ask: 'Leggi una parte alla volta. Quale risponde alla domanda della consegna?'
  place: Il complemento di luogo risponde a «dove?». Guarda se qui si parla di un posto.
  time: Il complemento di tempo risponde a «quando?». Guarda se qui si parla di un momento.
  owner: Il complemento di specificazione dice di chi è una cosa. Guarda la preposizione.
  receiver: Il complemento di termine dice a chi. Guarda se qui qualcuno riceve qualcosa.
  company: Il complemento di compagnia dice con chi. Guarda se qui si sta insieme a qualcuno.
  means: "Il complemento di mezzo dice che cosa si usa. C'è uno strumento o un veicolo?"
  cause: Il complemento di causa risponde a «perché?». Guarda se qui c'è un motivo.
  other-question: Queste parole rispondono a un'altra domanda. Rileggi che cosa devi cercare.
  try-questions: 'Prova le domande una alla volta. Rispondi con le parole tra virgolette: ha senso?'
  is-subject: 'Questo è il soggetto della frase. Rileggi che cosa devi cercare.'
  is-verb: 'Questo è il verbo e dice che cosa succede. Rileggi che cosa devi cercare.'
  person: Tra le virgolette si parla di una persona. Scegli una domanda adatta alle persone.
  where-when: "Usa ogni carta per rispondere a «dov'è?». Se non va, prova con «quando arrivi?»."
  whose-with: 'Usa ogni carta per rispondere a «di chi è?». Se non va, prova con «con chi giochi?».'
  last-words: 'Leggi le ultime parole di ogni frase. A quale domanda rispondono?'
  quoted: 'Rileggi tutta la frase. A quale domanda rispondono le parole tra virgolette?'
  means-company: 'Il mezzo risponde a «con che cosa?». La compagnia risponde a «con chi?».'
  ask-why: 'Chiedi «perché?» dopo ogni verbo. Se la frase lo dice, il complemento è di causa.'
lessons:
  1:
    schema:
      - picture: round-pushpin
        term: Complemento di luogo
        test: 'Dove? È un posto: ci puoi andare o lo puoi indicare.'
        example: Leggo <in giardino:complemento>.
      - picture: alarm-clock
        term: Complemento di tempo
        test: 'Quando? È un momento: lo trovi su orologio o calendario.'
        example: Leggo <in inverno:complemento>.
    steps:
      - lapis: Due parti cominciano con «in». Faccio una domanda al verbo.
        show: "<In inverno> Lia scia\n<in montagna>."
        picture: skis
      - lapis: 'Scia dove? In montagna. È un posto: complemento di luogo.'
        show: 'In inverno Lia scia

          <in montagna:complemento>.

          Dove?'
        picture: snow-capped-mountain
        silent: yes
      - lapis: 'Scia quando? In inverno. È un momento: complemento di tempo.'
        show: '<In inverno:complemento> Lia scia

          in montagna.

          Quando?'
        picture: calendar
        silent: yes
    practice:
      lapis: 'Ora prova tu. Le sette sono un momento: tocca «Quando?».'
      type: choice
      prompt: 'Mi sveglio «alle sette».

        A quale domanda risponde?'
      look: [alle sette]
      options: [Dove?, Quando?]
      answer: Quando?
      explanation: '«Alle sette» dice quando mi sveglio: è un complemento di tempo.'
      signs: { alle sette: complemento }
  2:
    schema:
      - picture: key
        term: 'Specificazione: di chi?'
        test: Dice di chi è una cosa. Cerca di, del, della, dei.
        example: Ecco la palla <di Ugo:complemento>.
      - picture: wrapped-gift
        term: 'Termine: a chi?'
        test: Qualcuno riceve una cosa, una parola o un gesto.
        example: Passo la palla <a Ugo:complemento>.
      - picture: handshake
        term: 'Compagnia: con chi?'
        test: Qualcuno fa la cosa insieme. Cerca «con» o «insieme a».
        example: Gioco a palla <con Ugo:complemento>.
    steps:
      - lapis: 'Il gelato è suo. Di chi? Di Lia: complemento di specificazione.'
        show: "Ecco il gelato\n<di Lia:complemento>."
        picture: ice-cream
        silent: yes
      - lapis: 'Ora Lia lo riceve. A chi lo porto? A Lia: complemento di termine.'
        show: "Porto il gelato\n<a Lia:complemento>."
        picture: ice-cream
        silent: yes
      - lapis: 'Ora siamo insieme. Con chi? Con Lia: complemento di compagnia.'
        show: 'Mangio il gelato

          <con Lia:complemento>.'
        picture: ice-cream
        silent: yes
    practice:
      lapis: 'Ora prova tu. Il gatto riceve la pappa: tocca «A chi?».'
      type: choice
      prompt: 'Porto la pappa «al gatto».

        A quale domanda risponde?'
      look: [al gatto]
      options: [Di chi?, A chi?, Con chi?]
      answer: A chi?
      explanation: '«Al gatto» dice a chi porto la pappa: è un complemento di termine.'
      signs: { al gatto: complemento }
  3:
    schema:
      - picture: hammer
        term: Complemento di mezzo
        test: Con che cosa? È uno strumento o un veicolo che usi.
        example: Mangio <con la forchetta:complemento>. Parto <in aereo:complemento>.
      - picture: red-question-mark
        term: Complemento di causa
        test: Perché? Puoi dire «a causa di»?
        example: Piango <per il dolore:complemento>.
      - picture: handshake
        term: Compagnia e termine
        test: Con chi? È compagnia. A chi? È termine.
        example: Esco <con Ugo:complemento>. Parlo <a Ugo:complemento>.
      - picture: compass
        term: Luogo, tempo, specificazione
        test: Dove? Luogo. Quando? Tempo. Di chi? Specificazione.
        example: <Alle tre:complemento> entro <nella casa:complemento> <di Ugo:complemento>.
    steps:
      - lapis: 'Con chi mangio? Ugo è una persona: complemento di compagnia.'
        show: Mangio <con Ugo:complemento>.
        picture: handshake
        silent: yes
      - lapis: 'Cambio una parola. Il cucchiaio non mi fa compagnia: lo uso.'
        show: "Mangio\ncon <il cucchiaio>."
        picture: spoon
      - lapis: 'Con che cosa mangio? È uno strumento: complemento di mezzo.'
        show: 'Mangio

          <con il cucchiaio:complemento>.'
        picture: spoon
        silent: yes
    practice:
      lapis: 'Ora prova tu. Puoi dire «a causa della pioggia»: tocca «Di causa».'
      type: choice
      prompt: 'Resto a casa «per la pioggia».

        Che complemento è?'
      look: [per la pioggia]
      options: [Di mezzo, Di causa, Di luogo]
      answer: Di causa
      explanation: 'La pioggia è il motivo per cui resto a casa: è un complemento di causa.'
      signs: { per la pioggia: complemento }
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: 'Il gatto dorme «sul divano».

        A quale domanda risponde?'
      look: [sul divano]
      options: ['Dove?', 'Quando?']
      answer: Dove?
      hint: try-questions
      wrongHints: { 'Quando?': time }
      clue: Il divano è un posto o un momento?
      clueMarks: [divano]
      explanation: '«Sul divano» dice dove dorme il gatto: è un complemento di luogo.'
      signs: { sul divano: complemento }
    - id: 102
      type: sort
      instruction: sort-cards
      prompt: Dice dove o quando?
      groups: ['Dove?', 'Quando?']
      options: [in cucina, al parco, in estate, a mezzogiorno]
      answer: [in cucina, al parco]
      hint: where-when
      clue: La cucina è un posto o un momento? E l'estate?
      clueMarks: [cucina, estate]
      explanation: "La cucina e il parco sono posti. L'estate e il mezzogiorno sono momenti."
      signs: { in cucina: complemento, in estate: complemento }
    - id: 103
      type: tapWord
      instruction: tap-when
      picture: school
      prompt: La lezione comincia alle nove.
      say: La lezione comincia alle nove.
      options: [La lezione, comincia, alle nove]
      answer: alle nove
      hint: ask
      wrongHints: { La lezione: is-subject, comincia: is-verb }
      clue: Quale parte puoi leggere sull'orologio?
      clueMarks: [comincia]
      explanation: '«Alle nove» dice quando comincia la lezione: è un complemento di tempo.'
      signs: { alle nove: complemento }
    - id: 104
      type: choice
      instruction: choose-answer
      prompt: 'I gufi cacciano «di notte».

        A quale domanda risponde?'
      look: [di notte]
      options: ['Quando?', 'Dove?']
      answer: Quando?
      hint: try-questions
      wrongHints: { 'Dove?': place }
      clue: La notte è un posto o un momento?
      clueMarks: [notte]
      explanation: '«Di notte» dice quando cacciano i gufi: è un complemento di tempo.'
      signs: { di notte: complemento }
    - id: 105
      type: tapWord
      instruction: tap-where
      picture: duck
      prompt: Le anatre nuotano nello stagno.
      say: Le anatre nuotano nello stagno.
      options: [Le anatre, nuotano, nello stagno]
      answer: nello stagno
      hint: ask
      wrongHints: { Le anatre: is-subject, nuotano: is-verb }
      clue: 'Le anatre nuotano: in quale posto?'
      clueMarks: [nuotano]
      explanation: '«Nello stagno» dice dove nuotano le anatre: è un complemento di luogo.'
      signs: { nello stagno: complemento }
    - id: 106
      type: sort
      instruction: sort-cards
      prompt: A quale domanda risponde ogni carta?
      groups: ['Dove?', 'Quando?']
      options: [nel pomeriggio, al tramonto, a maggio, a Napoli]
      answer: [a Napoli]
      hint: where-when
      clue: Napoli è sulla mappa o sul calendario? E maggio?
      clueMarks: [Napoli, maggio]
      explanation: Solo Napoli è un posto. Maggio, il tramonto e il pomeriggio sono momenti.
      signs: { a Napoli: complemento, a maggio: complemento }
    - id: 107
      type: tapWord
      instruction: tap-when
      picture: hedgehog
      prompt: In autunno i ricci cercano cibo nel bosco.
      say: In autunno i ricci cercano cibo nel bosco.
      options: [In autunno, i ricci, cercano, cibo, nel bosco]
      answer: In autunno
      hint: ask
      wrongHints: { nel bosco: other-question, i ricci: is-subject, cercano: is-verb, cibo: other-question }
      clue: "Il bosco e l'autunno: quale trovi sul calendario?"
      clueMarks: [autunno, bosco]
      explanation: '«In autunno» dice quando i ricci cercano cibo. «Nel bosco» invece dice dove.'
      signs: { In autunno: complemento }
    - id: 108
      type: choice
      instruction: choose-answer
      prompt: 'Noi abitiamo «in collina».

        A quale domanda risponde?'
      look: [in collina]
      options: ['Dove?', 'Quando?']
      answer: Dove?
      hint: try-questions
      wrongHints: { 'Quando?': time }
      clue: La collina è un posto o un momento?
      clueMarks: [collina]
      explanation: '«In collina» dice dove abitiamo: è un complemento di luogo.'
      signs: { in collina: complemento }
    - id: 109
      type: tapWord
      instruction: tap-where
      prompt: Dopo pranzo Samir va in biblioteca.
      options: [Dopo pranzo, Samir, va, in biblioteca]
      answer: in biblioteca
      hint: ask
      wrongHints: { Dopo pranzo: other-question, Samir: is-subject, va: is-verb }
      clue: 'Il pranzo e la biblioteca: in quale puoi entrare?'
      clueMarks: [pranzo, biblioteca]
      explanation: '«In biblioteca» dice dove va Samir. «Dopo pranzo» invece dice quando.'
      signs: { in biblioteca: complemento }
    - id: 110
      type: sort
      instruction: sort-cards
      prompt: Indica un luogo o un tempo?
      groups: [Luogo, Tempo]
      options: [nel cassetto, tra gli alberi, tra due giorni, sul tetto]
      answer: [sul tetto, nel cassetto, tra gli alberi]
      hint: where-when
      clue: '«Tra gli alberi» indica un posto? E «tra due giorni»?'
      clueMarks: [alberi, due giorni]
      explanation: Solo «tra due giorni» dice quando. Le altre carte dicono dove.
      signs: { tra gli alberi: complemento, tra due giorni: complemento }
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: Quale frase dice quando parte la nave?
      options: [La nave parte all'alba., La nave parte per Genova., La nave parte dal porto.]
      answer: La nave parte all'alba.
      hint: last-words
      wrongHints: { La nave parte dal porto.: other-question, La nave parte per Genova.: other-question }
      clue: 'Alba, Genova, porto: quale è un momento del giorno?'
      clueMarks: [alba, Genova, porto]
      explanation: "«All'alba» dice quando parte la nave: è un complemento di tempo."
      signs: { all'alba: complemento }
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: 'La neve si scioglie «in primavera».

        A quale domanda risponde?'
      look: [in primavera]
      options: ['Dove?', 'Quando?']
      answer: Quando?
      hint: try-questions
      wrongHints: { 'Dove?': place }
      clue: La primavera è sulla mappa o sul calendario?
      clueMarks: [primavera]
      explanation: '«In primavera» dice quando si scioglie la neve: è un complemento di tempo.'
      signs: { in primavera: complemento }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: 'La bici «di Omar» è rossa.

        A quale domanda risponde?'
      look: [di Omar]
      options: ['Di chi?', 'A chi?', 'Di che materiale?', 'Con chi?']
      answer: Di chi?
      hint: try-questions
      wrongHints: { 'A chi?': receiver, 'Con chi?': company, 'Di che materiale?': person }
      clue: Omar possiede la bici o la sta ricevendo?
      clueMarks: [La bici]
      explanation: '«Di Omar» dice di chi è la bici: è un complemento di specificazione.'
      signs: { di Omar: complemento }
    - id: 202
      type: sort
      instruction: sort-cards
      prompt: Dice di chi o con chi?
      groups: ['Di chi?', 'Con chi?']
      options: [con la zia, dei vicini, della maestra, insieme a Leo]
      answer: [della maestra, dei vicini]
      hint: whose-with
      clue: «Insieme a Leo» è come «con Leo» o come «di Leo»?
      clueMarks: [insieme a Leo]
      explanation: '«Della» e «dei» aiutano a dire di chi. «Con» e «insieme a» indicano la compagnia.'
      signs: { insieme a Leo: complemento, della maestra: complemento }
    - id: 203
      type: tapWord
      instruction: tap-to-whom
      picture: wrapped-gift
      prompt: A Natale Giulia regala un disegno al nonno.
      say: A Natale Giulia regala un disegno al nonno.
      options: [A Natale, Giulia, regala, un disegno, al nonno]
      answer: al nonno
      hint: ask
      wrongHints:
        { A Natale: other-question, un disegno: other-question, Giulia: is-subject, regala: is-verb }
      clue: Giulia regala un disegno. Chi lo riceve?
      clueMarks: [regala]
      explanation: '«Al nonno» dice a chi Giulia regala il disegno: è un complemento di termine.'
      signs: { al nonno: complemento }
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: 'Pattino «con mia sorella».

        A quale domanda risponde?'
      look: [con mia sorella]
      options: ['Con che cosa?', 'A chi?', 'Di chi?', 'Con chi?']
      answer: Con chi?
      hint: try-questions
      wrongHints: { 'Di chi?': owner, 'A chi?': receiver, 'Con che cosa?': person }
      clue: Mia sorella riceve qualcosa o pattina insieme a me?
      clueMarks: [Pattino]
      explanation: '«Con mia sorella» dice con chi pattino: è un complemento di compagnia.'
      signs: { con mia sorella: complemento }
    - id: 205
      type: tapWord
      instruction: tap-whose
      picture: dog
      prompt: Di sera il cane del pastore corre nel prato.
      say: Di sera il cane del pastore corre nel prato.
      options: [Di sera, il cane, del pastore, corre, nel prato]
      answer: del pastore
      hint: ask
      wrongHints: { nel prato: other-question, Di sera: other-question, il cane: is-subject, corre: is-verb }
      clue: Il cane ha un padrone. Quale parte lo dice?
      clueMarks: [Il cane]
      explanation: '«Del pastore» dice di chi è il cane: è un complemento di specificazione.'
      signs: { del pastore: complemento }
    - id: 206
      type: sort
      instruction: sort-sentences
      prompt: La parte tra virgolette dice a chi o dove?
      groups: ['A chi?', 'Dove?']
      options: [Telefono «allo zio»., Vado «a scuola»., Resto «a casa»., Scrivo «a Nina».]
      answer: [Scrivo «a Nina»., Telefono «allo zio».]
      hint: try-questions
      clue: Nina è una persona o un posto? E la scuola?
      clueMarks: [Nina, scuola]
      explanation: Nina e lo zio ricevono qualcosa. La scuola e la casa sono posti.
      signs: { a Nina: complemento, allo zio: complemento }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: 'Do la merenda «a Nadia».

        A quale domanda risponde?'
      look: [a Nadia]
      options: ['A che ora?', 'Con chi?', 'Dove?', 'A chi?']
      answer: A chi?
      hint: try-questions
      wrongHints: { 'Con chi?': company, 'Dove?': place, 'A che ora?': person }
      clue: Nadia riceve la merenda o mangia insieme a me?
      clueMarks: [Do]
      explanation: '«A Nadia» dice a chi do la merenda: è un complemento di termine.'
      signs: { a Nadia: complemento }
    - id: 208
      type: tapWord
      instruction: tap-with-whom
      prompt: 'Emma passeggia con calma insieme ai genitori.'
      options: [Emma, passeggia, con calma, insieme ai genitori]
      answer: [insieme ai genitori]
      hint: ask
      wrongHints: { con calma: other-question, Emma: is-subject, passeggia: is-verb }
      clue: 'Emma non passeggia da sola. Chi le fa compagnia?'
      clueMarks: [passeggia]
      explanation: '«Insieme ai genitori» dice con chi passeggia Emma: è un complemento di compagnia.'
      signs: { insieme ai genitori: complemento }
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: 'Ceno «insieme ai cugini».

        A quale domanda risponde?'
      look: [insieme ai cugini]
      options: ['Con chi?', 'Di chi?', 'A chi?', 'Quando?']
      answer: Con chi?
      hint: try-questions
      wrongHints: { 'A chi?': receiver, 'Quando?': time }
      clue: I cugini ricevono qualcosa o mi fanno compagnia?
      clueMarks: [insieme]
      explanation: '«Insieme ai cugini» vuol dire con i cugini: è un complemento di compagnia.'
      signs: { insieme ai cugini: complemento }
    - id: 210
      type: sort
      instruction: sort-sentences
      prompt: La parte tra virgolette dice di chi o a chi?
      groups: ['Di chi?', 'A chi?']
      options: [Rispondo «al vigile»., Uso la penna «di Eva»., Sorrido «a Sara»., Parlo «al medico».]
      answer: [Uso la penna «di Eva».]
      hint: try-questions
      clue: Eva possiede qualcosa? E Sara, riceve un sorriso?
      clueMarks: [Eva, Sara]
      explanation: Solo «di Eva» dice di chi è una cosa. Le altre parti dicono a chi mi rivolgo.
      signs: { di Eva: complemento, a Sara: complemento }
    - id: 211
      type: tapWord
      instruction: tap-to-whom
      picture: teacup-without-handle
      prompt: Alle cinque la mamma offre un tè agli ospiti.
      say: Alle cinque la mamma offre un tè agli ospiti.
      options: [Alle cinque, la mamma, offre, un tè, agli ospiti]
      answer: agli ospiti
      hint: ask
      wrongHints: { Alle cinque: other-question, un tè: other-question, la mamma: is-subject, offre: is-verb }
      clue: La mamma offre un tè. Chi lo riceve?
      clueMarks: [offre]
      explanation: '«Agli ospiti» dice a chi la mamma offre il tè. «Alle cinque» invece dice quando.'
      signs: { agli ospiti: complemento }
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Quale frase dice di chi è una cosa?
      options: [Lavo l'auto dello zio., Vado al lago con lo zio., Mando una foto allo zio.]
      answer: Lavo l'auto dello zio.
      hint: last-words
      wrongHints: { Vado al lago con lo zio.: other-question, Mando una foto allo zio.: other-question }
      clue: In quale frase lo zio è il proprietario di qualcosa?
      clueMarks: [dello zio, con lo zio, allo zio]
      explanation: "«Dello zio» dice di chi è l'auto: è un complemento di specificazione."
      signs: { dello zio: complemento }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: 'Taglio la carta «con le forbici».

        Che complemento è?'
      look: [con le forbici]
      options: [Di causa, Di mezzo, Di compagnia, Di luogo]
      answer: Di mezzo
      hint: quoted
      wrongHints: { Di compagnia: company, Di causa: cause, Di luogo: place }
      clue: 'Le forbici mi fanno compagnia o sono uno strumento che uso?'
      clueMarks: [Taglio]
      explanation: 'Le forbici sono lo strumento che uso per tagliare: è un complemento di mezzo.'
      signs: { con le forbici: complemento }
    - id: 302
      type: sort
      instruction: sort-sentences
      prompt: Complemento di mezzo o di compagnia?
      groups: [Mezzo, Compagnia]
      options: [Pulisco con la spugna., Ballo con la nonna., Studio con Amir., Scrivo con la matita.]
      answer: [Scrivo con la matita., Pulisco con la spugna.]
      hint: means-company
      clue: La spugna è una persona o uno strumento? E la nonna?
      clueMarks: [spugna, nonna]
      explanation: Matita e spugna sono strumenti. Amir e la nonna sono persone che stanno con me.
      signs: { con la spugna: complemento, con la nonna: complemento }
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: 'Il pulcino trema «per il freddo».

        Che complemento è?'
      look: [per il freddo]
      options: [Di luogo, Di tempo, Di mezzo, Di causa]
      answer: Di causa
      hint: quoted
      wrongHints: { Di mezzo: means, Di tempo: time, Di luogo: place }
      clue: Il freddo è un posto, un momento, uno strumento o un motivo?
      clueMarks: [trema]
      explanation: 'Il freddo è il motivo per cui il pulcino trema: è un complemento di causa.'
      signs: { per il freddo: complemento }
    - id: 304
      type: tapWord
      instruction: tap-means
      prompt: Lea viaggia in treno con il papà.
      options: [Lea, viaggia, in treno, con il papà]
      answer: in treno
      hint: means
      wrongHints: { con il papà: other-question, Lea: is-subject, viaggia: is-verb }
      clue: Che cosa usa Lea per viaggiare?
      clueMarks: [viaggia]
      explanation: Il treno è il veicolo che Lea usa. «Con il papà» invece è un complemento di compagnia.
      signs: { in treno: complemento }
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: 'Restituisco il libro «a Samir».

        Che complemento è?'
      look: [a Samir]
      options: [Di specificazione, Di luogo, Di termine, Di compagnia]
      answer: Di termine
      hint: quoted
      wrongHints: { Di luogo: place, Di specificazione: owner, Di compagnia: company }
      clue: 'Samir riceve il libro o lo legge insieme a me?'
      clueMarks: [Restituisco]
      explanation: '«A Samir» dice a chi restituisco il libro: è un complemento di termine.'
      signs: { a Samir: complemento }
    - id: 306
      type: sort
      instruction: sort-sentences
      prompt: Complemento di causa o di mezzo?
      groups: [Causa, Mezzo]
      options: [Sudo per il caldo., Ordino per telefono., Arrivo in bici., Salto dalla gioia.]
      answer: [Salto dalla gioia., Sudo per il caldo.]
      hint: ask-why
      clue: Il caldo è un motivo o uno strumento che uso? E il telefono?
      clueMarks: [caldo, telefono]
      explanation: Il caldo e la gioia sono motivi. Il telefono e la bici sono i mezzi che uso.
      signs: { per il caldo: complemento, per telefono: complemento }
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: 'Il casco «della pilota» è giallo.

        Che complemento è?'
      look: [della pilota]
      options: [Di compagnia, Di causa, Di specificazione, Di termine]
      answer: Di specificazione
      hint: quoted
      wrongHints: { Di termine: receiver, Di causa: cause, Di compagnia: company }
      clue: La pilota possiede il casco o lo sta ricevendo?
      clueMarks: [Il casco]
      explanation: '«Della pilota» dice di chi è il casco: è un complemento di specificazione.'
      signs: { della pilota: complemento }
    - id: 308
      type: tapWord
      instruction: tap-cause
      picture: ferry
      prompt: Per la nebbia il traghetto si ferma per un'ora.
      say: Per la nebbia il traghetto si ferma per un'ora.
      options: [Per la nebbia, il traghetto, si ferma, per un'ora]
      answer: Per la nebbia
      hint: cause
      wrongHints: { per un'ora: other-question, il traghetto: is-subject, si ferma: is-verb }
      clue: "«A causa della nebbia», «a causa di un'ora»: quale ha senso?"
      clueMarks: [nebbia, un'ora]
      explanation: La nebbia è il motivo per cui il traghetto si ferma. «Per un'ora» dice per quanto tempo.
      signs: { per la nebbia: complemento }
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: 'Visito lo zoo «con gli amici».

        Che complemento è?'
      look: [con gli amici]
      options: [Di termine, Di compagnia, Di specificazione, Di mezzo]
      answer: Di compagnia
      hint: quoted
      wrongHints: { Di mezzo: means, Di termine: receiver, Di specificazione: owner }
      clue: Gli amici sono uno strumento o stanno insieme a me?
      clueMarks: [Visito]
      explanation: 'Gli amici sono le persone che stanno con me: è un complemento di compagnia.'
      signs: { con gli amici: complemento }
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Complemento di luogo o di causa?
      groups: [Luogo, Causa]
      options: [Urlo per lo spavento., Passo per il bosco., Sbadiglio per la noia., Tossisco per il fumo.]
      answer: [Passo per il bosco.]
      hint: ask-why
      clue: Il bosco è un posto o un motivo? E la noia?
      clueMarks: [bosco, noia]
      explanation: Il bosco è il posto per cui passo. Fumo, noia e spavento sono motivi.
      signs: { per il bosco: complemento, per la noia: complemento }
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: 'Il mercato apre «alle otto».

        Che complemento è?'
      look: [alle otto]
      options: [Di termine, Di mezzo, Di tempo, Di luogo]
      answer: Di tempo
      hint: quoted
      wrongHints: { Di termine: receiver, Di mezzo: means }
      clue: Le otto sono una persona, un posto o un momento?
      clueMarks: [apre]
      explanation: '«Alle otto» dice quando apre il mercato: è un complemento di tempo.'
      signs: { alle otto: complemento }
    - id: 312
      type: tapWord
      instruction: tap-means
      prompt: 'Al lago Teo pesca con la canna insieme al nonno.'
      options: [Al lago, Teo, pesca, con la canna, insieme al nonno]
      answer: con la canna
      hint: means
      wrongHints:
        { Al lago: other-question, insieme al nonno: other-question, Teo: is-subject, pesca: is-verb }
      clue: 'Che cosa usa Teo per prendere i pesci?'
      clueMarks: [nonno, canna]
      explanation: La canna è lo strumento che Teo usa. «Insieme al nonno» è un complemento di compagnia.
      signs: { con la canna: complemento }
