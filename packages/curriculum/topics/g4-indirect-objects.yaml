title: I complementi indiretti
order: 9
picture: compass
rule: I complementi indiretti aggiungono informazioni alla frase e di solito iniziano con una preposizione. Per riconoscerli si cerca la domanda a cui rispondono.
example: In «gioco in cortile con Ada» ci sono luogo e compagnia.
instructions:
  tap-where: Tocca la parte che dice dove.
  tap-when: Tocca la parte che dice quando.
  tap-whose: Tocca la parte che dice di chi.
  tap-to-whom: Tocca la parte che dice a chi.
  tap-with-whom: Tocca la parte che dice con chi.
  tap-means: Tocca il complemento di mezzo.
  tap-cause: Tocca il complemento di causa.
hints:
  ask: Leggi una parte alla volta, con la sua preposizione. A quale domanda risponde?
  place: Il complemento di luogo risponde a «dove?». Guarda se qui si parla di un posto.
  time: Il complemento di tempo risponde a «quando?». Guarda se qui si parla di un momento.
  owner: Il complemento di specificazione dice di chi è una cosa. Guarda la preposizione.
  receiver: Il complemento di termine dice a chi. Guarda se qui qualcuno riceve qualcosa.
  company: Il complemento di compagnia dice con chi. Guarda se qui si sta insieme a qualcuno.
  means: Il complemento di mezzo dice che cosa si usa. Guarda se c'è uno strumento.
  cause: Il complemento di causa risponde a «perché?». Guarda se qui c'è un motivo.
  other-question: Queste parole rispondono a un'altra domanda. Rileggi che cosa devi cercare.
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: "Il gatto dorme «sul divano».\nA quale domanda risponde?"
      options: ['Dove?', 'Quando?']
      answer: Dove?
      hint: ask
      wrongHints: { 'Quando?': time }
      explanation: '«Sul divano» dice dove dorme il gatto: è un complemento di luogo.'
    - id: 102
      type: sort
      instruction: sort-cards
      prompt: Dice dove o quando?
      groups: ['Dove?', 'Quando?']
      options: [in cucina, al parco, in estate, a mezzogiorno]
      answer: [in cucina, al parco]
      hint: ask
      explanation: La cucina e il parco sono posti. L'estate e mezzogiorno sono momenti.
    - id: 103
      type: tapWord
      instruction: tap-when
      prompt: La lezione comincia alle nove.
      options: [La lezione, comincia, alle nove]
      answer: alle nove
      hint: ask
      explanation: '«Alle nove» dice quando comincia la lezione: è un complemento di tempo.'
    - id: 104
      type: choice
      instruction: choose-answer
      prompt: "I gufi cacciano «di notte».\nA quale domanda risponde?"
      options: ['Quando?', 'Dove?']
      answer: Quando?
      hint: ask
      wrongHints: { 'Dove?': place }
      explanation: '«Di notte» dice quando cacciano i gufi: è un complemento di tempo.'
    - id: 105
      type: tapWord
      instruction: tap-where
      prompt: Le anatre nuotano nello stagno.
      options: [Le anatre, nuotano, nello stagno]
      answer: nello stagno
      hint: ask
      explanation: '«Nello stagno» dice dove nuotano le anatre: è un complemento di luogo.'
    - id: 106
      type: sort
      instruction: sort-cards
      prompt: A quale domanda risponde ogni carta?
      groups: ['Dove?', 'Quando?']
      options: [nel pomeriggio, al tramonto, a maggio, a Napoli]
      answer: [a Napoli]
      hint: ask
      explanation: Solo Napoli è un posto. Maggio, il tramonto e il pomeriggio sono momenti.
    - id: 107
      type: tapWord
      instruction: tap-when
      prompt: In autunno i ricci cercano cibo nel bosco.
      options: [In autunno, i ricci, cercano, cibo, nel bosco]
      answer: In autunno
      hint: ask
      wrongHints: { nel bosco: other-question }
      explanation: '«In autunno» dice quando i ricci cercano cibo. «Nel bosco» invece dice dove.'
    - id: 108
      type: choice
      instruction: choose-answer
      prompt: "Noi abitiamo «in collina».\nA quale domanda risponde?"
      options: ['Dove?', 'Quando?']
      answer: Dove?
      hint: ask
      wrongHints: { 'Quando?': time }
      explanation: '«In collina» dice dove abitiamo: è un complemento di luogo.'
    - id: 109
      type: tapWord
      instruction: tap-where
      prompt: Dopo pranzo Samir va in biblioteca.
      options: [Dopo pranzo, Samir, va, in biblioteca]
      answer: in biblioteca
      hint: ask
      wrongHints: { Dopo pranzo: other-question }
      explanation: '«In biblioteca» dice dove va Samir. «Dopo pranzo» invece dice quando.'
    - id: 110
      type: sort
      instruction: sort-cards
      prompt: Indica un luogo o un tempo?
      groups: [Luogo, Tempo]
      options: [nel cassetto, tra gli alberi, tra due giorni, sul tetto]
      answer: [sul tetto, nel cassetto, tra gli alberi]
      hint: ask
      explanation: Solo «tra due giorni» dice quando. Le altre carte dicono dove.
    - id: 111
      type: choice
      instruction: choose-sentence
      prompt: Quale frase dice quando parte la nave?
      options: [La nave parte all'alba., La nave parte per Genova., La nave parte dal porto.]
      answer: La nave parte all'alba.
      hint: ask
      wrongHints: { La nave parte dal porto.: other-question, La nave parte per Genova.: other-question }
      explanation: "«All'alba» dice quando parte la nave: è un complemento di tempo."
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: "La neve si scioglie «in primavera».\nA quale domanda risponde?"
      options: ['Dove?', 'Quando?']
      answer: Quando?
      hint: ask
      wrongHints: { 'Dove?': place }
      explanation: '«In primavera» dice quando si scioglie la neve: è un complemento di tempo.'
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: "La bici «di Omar» è rossa.\nA quale domanda risponde?"
      options: ['Di chi?', 'A chi?', 'Con chi?']
      answer: Di chi?
      hint: ask
      wrongHints: { 'A chi?': receiver, 'Con chi?': company }
      explanation: '«Di Omar» dice di chi è la bici: è un complemento di specificazione.'
    - id: 202
      type: sort
      instruction: sort-cards
      prompt: Dice di chi o con chi?
      groups: ['Di chi?', 'Con chi?']
      options: [con la zia, dei vicini, della maestra, insieme a Leo]
      answer: [della maestra, dei vicini]
      hint: ask
      explanation: '«Della» e «dei» aiutano a dire di chi. «Con» e «insieme a» indicano la compagnia.'
    - id: 203
      type: tapWord
      instruction: tap-to-whom
      prompt: Giulia regala un disegno al nonno.
      options: [Giulia, regala, un disegno, al nonno]
      answer: al nonno
      hint: ask
      explanation: '«Al nonno» dice a chi Giulia regala il disegno: è un complemento di termine.'
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: "Pattino «con mia sorella».\nA quale domanda risponde?"
      options: ['Dove?', 'A chi?', 'Di chi?', 'Con chi?']
      answer: Con chi?
      hint: ask
      wrongHints: { 'Di chi?': owner, 'A chi?': receiver, 'Dove?': place }
      explanation: '«Con mia sorella» dice con chi pattino: è un complemento di compagnia.'
    - id: 205
      type: tapWord
      instruction: tap-whose
      prompt: Il cane del pastore corre nel prato.
      options: [Il cane, del pastore, corre, nel prato]
      answer: del pastore
      hint: ask
      wrongHints: { nel prato: other-question }
      explanation: '«Del pastore» dice di chi è il cane: è un complemento di specificazione.'
    - id: 206
      type: sort
      instruction: sort-sentences
      prompt: La parte tra virgolette dice a chi o dove?
      groups: ['A chi?', 'Dove?']
      options: [Telefono «allo zio»., Vado «a scuola»., Resto «a casa»., Scrivo «a Nina».]
      answer: [Scrivo «a Nina»., Telefono «allo zio».]
      hint: ask
      explanation: Nina e lo zio ricevono qualcosa. La scuola e la casa sono posti.
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: "Do la merenda «a Nadia».\nA quale domanda risponde?"
      options: ['Di chi?', 'Con chi?', 'Dove?', 'A chi?']
      answer: A chi?
      hint: ask
      wrongHints: { 'Di chi?': owner, 'Con chi?': company, 'Dove?': place }
      explanation: '«A Nadia» dice a chi do la merenda: è un complemento di termine.'
    - id: 208
      type: tapWord
      instruction: tap-with-whom
      prompt: Di sera Emma passeggia con i genitori.
      options: [Di sera, Emma, passeggia, con i genitori]
      answer: con i genitori
      hint: ask
      wrongHints: { Di sera: other-question }
      explanation: '«Con i genitori» dice con chi passeggia Emma: è un complemento di compagnia.'
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: "Ceno «insieme ai cugini».\nA quale domanda risponde?"
      options: ['Con chi?', 'Di chi?', 'A chi?', 'Quando?']
      answer: Con chi?
      hint: ask
      wrongHints: { 'Di chi?': owner, 'A chi?': receiver, 'Quando?': time }
      explanation: '«Insieme ai cugini» vuol dire con i cugini: è un complemento di compagnia.'
    - id: 210
      type: sort
      instruction: sort-sentences
      prompt: La parte tra virgolette dice di chi o a chi?
      groups: ['Di chi?', 'A chi?']
      options: [Rispondo «al vigile»., Uso la penna «di Eva»., Sorrido «a Sara»., Parlo «al medico».]
      answer: [Uso la penna «di Eva».]
      hint: ask
      explanation: Solo «di Eva» dice di chi è una cosa. Le altre parti dicono a chi mi rivolgo.
    - id: 211
      type: tapWord
      instruction: tap-to-whom
      prompt: La mamma di Luca offre un tè agli ospiti.
      options: [La mamma, di Luca, offre, un tè, agli ospiti]
      answer: agli ospiti
      hint: ask
      wrongHints: { di Luca: other-question }
      explanation: '«Agli ospiti» dice a chi va il tè. «Di Luca» invece dice di chi è la mamma.'
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Quale frase dice di chi è una cosa?
      options: [Lavo l'auto dello zio., Vado al lago con lo zio., Mando una foto allo zio.]
      answer: Lavo l'auto dello zio.
      hint: ask
      wrongHints: { Vado al lago con lo zio.: other-question, Mando una foto allo zio.: other-question }
      explanation: "«Dello zio» dice di chi è l'auto: è un complemento di specificazione."
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Taglio la carta «con le forbici».\nChe complemento è?"
      options: [Di causa, Di mezzo, Di compagnia, Di luogo]
      answer: Di mezzo
      hint: ask
      wrongHints: { Di compagnia: company, Di causa: cause, Di luogo: place }
      explanation: 'Le forbici sono lo strumento che uso per tagliare: è un complemento di mezzo.'
    - id: 302
      type: sort
      instruction: sort-sentences
      prompt: Complemento di mezzo o di compagnia?
      groups: [Mezzo, Compagnia]
      options: [Pulisco con la spugna., Ballo con la nonna., Studio con Amir., Scrivo con la matita.]
      answer: [Scrivo con la matita., Pulisco con la spugna.]
      hint: ask
      explanation: Matita e spugna sono strumenti. Amir e la nonna sono persone che stanno con me.
    - id: 303
      type: choice
      instruction: choose-answer
      prompt: "Il pulcino trema «per il freddo».\nChe complemento è?"
      options: [Di luogo, Di tempo, Di mezzo, Di causa]
      answer: Di causa
      hint: ask
      wrongHints: { Di mezzo: means, Di tempo: time, Di luogo: place }
      explanation: 'Il freddo è il motivo per cui il pulcino trema: è un complemento di causa.'
    - id: 304
      type: tapWord
      instruction: tap-means
      prompt: Lea viaggia in treno con il papà.
      options: [Lea, viaggia, in treno, con il papà]
      answer: in treno
      hint: ask
      wrongHints: { con il papà: other-question }
      explanation: Il treno è il veicolo che Lea usa. «Con il papà» invece è un complemento di compagnia.
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: "Restituisco il libro «a Samir».\nChe complemento è?"
      options: [Di specificazione, Di luogo, Di termine, Di compagnia]
      answer: Di termine
      hint: ask
      wrongHints: { Di luogo: place, Di specificazione: owner, Di compagnia: company }
      explanation: '«A Samir» dice a chi restituisco il libro: è un complemento di termine.'
    - id: 306
      type: sort
      instruction: sort-sentences
      prompt: Complemento di causa o di mezzo?
      groups: [Causa, Mezzo]
      options: [Sudo per il caldo., Lego con lo spago., Rido per il solletico., Salto per la gioia.]
      answer: [Salto per la gioia., Sudo per il caldo., Rido per il solletico.]
      hint: ask
      explanation: Gioia, caldo e solletico sono motivi. Lo spago è lo strumento che uso.
    - id: 307
      type: choice
      instruction: choose-answer
      prompt: "Il casco «della pilota» è giallo.\nChe complemento è?"
      options: [Di compagnia, Di causa, Di specificazione, Di termine]
      answer: Di specificazione
      hint: ask
      wrongHints: { Di termine: receiver, Di causa: cause, Di compagnia: company }
      explanation: '«Della pilota» dice di chi è il casco: è un complemento di specificazione.'
    - id: 308
      type: tapWord
      instruction: tap-cause
      prompt: Al mattino il traghetto si ferma per la nebbia.
      options: [Al mattino, il traghetto, si ferma, per la nebbia]
      answer: per la nebbia
      hint: ask
      wrongHints: { Al mattino: other-question }
      explanation: 'La nebbia è il motivo per cui il traghetto si ferma: è un complemento di causa.'
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: "Visito lo zoo «con gli amici».\nChe complemento è?"
      options: [Di termine, Di compagnia, Di specificazione, Di mezzo]
      answer: Di compagnia
      hint: ask
      wrongHints: { Di mezzo: means, Di termine: receiver, Di specificazione: owner }
      explanation: 'Gli amici sono le persone che stanno con me: è un complemento di compagnia.'
    - id: 310
      type: sort
      instruction: sort-sentences
      prompt: Complemento di luogo o di causa?
      groups: [Luogo, Causa]
      options: [Urlo per lo spavento., Passo per il bosco., Sbadiglio per la noia., Tossisco per il fumo.]
      answer: [Passo per il bosco.]
      hint: ask
      explanation: Il bosco è il posto per cui passo. Fumo, noia e spavento sono motivi.
    - id: 311
      type: choice
      instruction: choose-answer
      prompt: "Il mercato apre «alle otto».\nChe complemento è?"
      options: [Di termine, Di mezzo, Di tempo, Di luogo]
      answer: Di tempo
      hint: ask
      wrongHints: { Di termine: receiver, Di luogo: place, Di mezzo: means }
      explanation: '«Alle otto» dice quando apre il mercato: è un complemento di tempo.'
    - id: 312
      type: tapWord
      instruction: tap-means
      prompt: In cortile Teo gonfia la ruota con la pompa.
      options: [In cortile, Teo, gonfia, la ruota, con la pompa]
      answer: con la pompa
      hint: ask
      wrongHints: { In cortile: other-question }
      explanation: 'La pompa è lo strumento che Teo usa per gonfiare: è un complemento di mezzo.'
