title: Le congiunzioni
order: 3
picture: link
restsOn: [g3-prepositions, g2-subject-predicate]
rule: Le congiunzioni uniscono parole o frasi. «E» aggiunge, «o» fa scegliere, «ma» indica un contrasto. «Perché» dice la causa, «quindi» la conseguenza, «se» una condizione.
instructions:
  tap-conjunction: Tocca la congiunzione.
  gap-contrast: Metti la congiunzione che indica un contrasto.
  gap-choice: Metti la congiunzione che indica una scelta.
  gap-cause: Metti la congiunzione che indica la causa.
  gap-result: Metti la congiunzione che indica la conseguenza.
  gap-condition: Metti la congiunzione che pone una condizione.
hints:
  find-link: Cerca due parole o due frasi unite. Quale parola le tiene insieme?
  adds: «E» aggiunge una cosa a un'altra, e valgono tutte e due. Qui il legame è diverso.
  chooses: «O» e «oppure» fanno scegliere una cosa sola tra due. Qui il legame è diverso.
  contrasts: «Ma» mette due idee in contrasto. Qui il legame è diverso.
  cause: Dopo «perché» viene la causa, cioè il motivo di un fatto. Qui il legame è diverso.
  result: Dopo «quindi» viene la conseguenza di un fatto. Qui il legame è diverso.
  condition: Dopo «se» viene una condizione, che può avverarsi o no. Qui il legame è diverso.
  both-or-one: 'Pensa alle due parole da unire: valgono tutte e due o ne vale una sola?'
  preposition: Hai scelto una preposizione, come «da». Cerca un'altra parola che unisce.
  try-era: Prova a dire «era» al posto di «è». Quando funziona, hai trovato un verbo.
  however: «Però» mette due idee in contrasto. Qui il legame è diverso.
  since: Dopo «poiché» viene la causa, cioè il motivo di un fatto. Qui il legame è diverso.
  find-choice: In una scelta vale una cosa sola tra due. Quale congiunzione lo fa capire?
  find-contrast: Prova ogni congiunzione. Quale fa capire che la seconda idea va contro la prima?
  find-cause: La causa spiega un fatto. Quale congiunzione vuol dire «per il motivo che»?
  find-result: La conseguenza è il risultato di un fatto. Quale parola vuol dire «e per questo»?
  find-condition: Una condizione può avverarsi o no. Quale congiunzione vuol dire «nel caso in cui»?
  which-link: La seconda parte si somma alla prima, le va contro o può prendere il suo posto?
  what-follows: "Guarda il fatto subito dopo la congiunzione: è un motivo, un risultato o un'ipotesi?"
  two-choices: Cerca le due cose tra cui puoi scegliere. Quale parola indica la scelta?
  two-clauses: 'Trova i due verbi: ognuno ha la sua frase. Quale parola unisce le due frasi?'
  find-negative: La frase dice di no a due cose. Quale congiunzione vuol dire «e nemmeno»?
  opposite-or-maybe: Il fatto subito dopo la congiunzione è un'idea opposta, un'ipotesi o un risultato?
lessons:
  1:
    schema:
      - sign: congiunzione
        term: congiunzione
        test: Unisce due parole o due frasi. Cerca «e», «o», «ma».
        example: Cane <e:congiunzione> gatto. Tè <o:congiunzione> latte? Lento <ma:congiunzione> sicuro.
      - sign: verbo
        term: «è» con l'accento
        test: Puoi dire «era»? È un verbo, non una congiunzione.
        example: Il tè <è:verbo> pronto.
      - sign: preposizione
        term: preposizione
        test: 'Di, a, da, in, con, su, per: non sono congiunzioni.'
        example: Vado <a:preposizione> casa.
    steps:
      - lapis: Qui ci sono due frasi. Ognuna ha il suo verbo.
        show: "<Ugo canta.>\n<Lia balla.>"
      - lapis: Le unisco con una parola breve.
        show: Ugo canta <e> Lia balla.
      - lapis: La parola che sta in mezzo e le unisce è la congiunzione.
        show: Ugo canta <e:congiunzione> Lia balla.
        silent: yes
    practice:
      lapis: 'Ora prova tu. Una parola unisce «stanco» e «felice»: tocca «ma».'
      type: tapWord
      prompt: Il cane è stanco ma felice.
      options: [Il, cane, è, stanco, ma, felice]
      answer: ma
      explanation: '«Ma» unisce «stanco» e «felice»: è una congiunzione.'
      signs: { ma: congiunzione }
  2:
    schema:
      - picture: plus
        term: 'aggiunta: e'
        test: Valgono tutte e due le cose?
        example: Prendo penna <e:congiunzione> gomma.
      - picture: left-right-arrow
        term: 'scelta: o, oppure'
        test: Vale una cosa sola tra le due?
        example: Esci <o:congiunzione> resti?
      - picture: high-voltage
        term: 'contrasto: ma, però'
        test: La seconda parte va contro quello che ti aspetti?
        example: È piccolo <ma:congiunzione> forte.
      - picture: prohibited
        term: né
        test: Dici di no a tutte e due le cose?
        example: Non piove <né:congiunzione> nevica.
    steps:
      - lapis: Leggo la prima parte. Mi aspetto che Ugo vada a dormire.
        show: "<Ugo ha sonno> ___\nresta sveglio."
        picture: sleepy-face
        aloud: Ugo ha sonno.
      - lapis: 'Leggo la seconda parte: succede il contrario. È un contrasto.'
        show: "Ugo ha sonno ___\n<resta sveglio>."
        picture: sleepy-face
        aloud: Resta sveglio.
      - lapis: Per un contrasto uso «ma».
        show: 'Ugo ha sonno, <ma:congiunzione>

          resta sveglio.'
        picture: sleepy-face
    practice:
      lapis: 'Ora prova tu. Può essere una cosa sola, è una scelta: tocca «o».'
      type: gapDrag
      prompt: La porta è aperta ___ chiusa?
      options: [e, o, ma]
      answer: o
      explanation: La porta non può essere aperta e chiusa insieme. «O» fa scegliere.
      signs: { o: congiunzione }
  3:
    schema:
      - picture: left-arrow
        term: 'causa: perché, poiché'
        test: Dopo viene il motivo? Prova «per il motivo che».
        example: Rido <perché:congiunzione> sono felice.
      - picture: right-arrow
        term: 'conseguenza: quindi, perciò'
        test: Dopo viene il risultato? Prova «e per questo».
        example: Sono felice, <quindi:congiunzione> rido.
      - picture: red-question-mark
        term: 'condizione: se'
        test: Dopo viene una cosa che può succedere oppure no?
        example: Esco <se:congiunzione> c'è il sole.
    steps:
      - lapis: 'Ci sono due fatti. Prima viene il freddo: è la causa.'
        show: "<Fa freddo.>\nMetto i guanti."
        picture: gloves
      - lapis: Davanti alla causa metto «perché».
        show: 'Metto i guanti

          <perché:congiunzione> fa freddo.'
        picture: gloves
      - lapis: Mettere i guanti è la conseguenza. Davanti metto «quindi».
        show: 'Fa freddo,

          <quindi:congiunzione> metto i guanti.'
        picture: gloves
    practice:
      lapis: 'Ora prova tu. Forse finisci, forse no: è una condizione. Tocca «se».'
      type: gapDrag
      prompt: Potrai uscire solo ___ finirai presto.
      options: [quindi, se, ma]
      answer: se
      explanation: "Per uscire c'è una condizione: finire presto. «Se» la introduce."
      signs: { se: congiunzione }
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-conjunction
      picture: bread
      prompt: A merenda mangio pane e marmellata.
      say: A merenda mangio pane e marmellata.
      options: [A, merenda, mangio, pane, e, marmellata]
      answer: e
      hint: find-link
      wrongHints: { A: preposition }
      clue: 'Mangio due cose: pane, marmellata. Che cosa le unisce?'
      clueMarks: [pane, marmellata]
      explanation: '«E» unisce le parole «pane» e «marmellata»: è una congiunzione.'
      signs: { e: congiunzione }
    - id: 102
      type: tapWord
      instruction: tap-conjunction
      picture: mountain
      prompt: Preferisci il mare o la montagna?
      say: Preferisci il mare o la montagna?
      options: [Preferisci, il, mare, o, la, montagna]
      answer: o
      hint: find-link
      clue: 'Il mare, la montagna: quale parola sta tra i due?'
      clueMarks: [il mare, la montagna]
      explanation: '«O» unisce «il mare» e «la montagna» e fa scegliere: è una congiunzione.'
      signs: { o: congiunzione }
    - id: 103
      type: trueFalse
      instruction: true-false
      prompt: 'Il sole splende, ma fa freddo.

        «Ma» è una congiunzione.'
      look: [Ma]
      answer: Vero
      hint: find-link
      clue: '«Il sole splende», «fa freddo»: «ma» le unisce?'
      clueMarks: [Il sole splende, fa freddo]
      explanation: '«Ma» unisce le frasi «il sole splende» e «fa freddo»: è una congiunzione.'
      signs: { ma: congiunzione }
    - id: 104
      type: tapWord
      instruction: tap-conjunction
      prompt: La mia stanza è piccola ma luminosa.
      options: [La, mia, stanza, è, piccola, ma, luminosa]
      answer: ma
      hint: find-link
      wrongHints: { è: try-era }
      clue: '«Piccola», «luminosa»: quale parola unisce i due aggettivi?'
      clueMarks: [piccola, luminosa]
      explanation: '«Ma» unisce gli aggettivi «piccola» e «luminosa»: è una congiunzione.'
      signs: { ma: congiunzione }
    - id: 105
      type: tapWord
      instruction: tap-conjunction
      prompt: Yuki lava i piatti e Marco li asciuga.
      options: [Yuki, lava, i, piatti, e, Marco, li, asciuga]
      answer: e
      hint: find-link
      clue: Yuki lava. Marco asciuga. Che cosa unisce le due frasi?
      clueMarks: [Yuki lava, Marco li asciuga]
      explanation: '«E» unisce due frasi, quella di Yuki e quella di Marco: è una congiunzione.'
      signs: { e: congiunzione }
    - id: 106
      type: trueFalse
      instruction: true-false
      prompt: "La zuppa è calda e saporita.

        Qui «è» con l'accento è una congiunzione."
      look: [zuppa <è>, «<è>»]
      answer: Falso
      hint: try-era
      clue: '«La zuppa era calda»: si può dire?'
      clueMarks: [zuppa <è>]
      explanation: "«È» con l'accento è il verbo essere. La congiunzione è la «e» tra «calda» e «saporita»."
      signs: { zuppa <è>: verbo, e: congiunzione }
    - id: 107
      type: tapWord
      instruction: tap-conjunction
      picture: bicycle
      prompt: Andiamo al parco a piedi o in bici?
      say: Andiamo al parco a piedi o in bici?
      options: [Andiamo, al, parco, a, piedi, o, in, bici]
      answer: o
      hint: two-choices
      wrongHints: { al: preposition, a: preposition, in: preposition }
      clue: '«A piedi», «in bici»: quale parola sta in mezzo?'
      clueMarks: [a piedi, in bici]
      explanation: '«O» unisce «a piedi» e «in bici» e fa scegliere: è una congiunzione.'
      signs: { o: congiunzione }
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: 'Vuoi una pera o una banana?

        «O» è una congiunzione.'
      look: [O]
      answer: Vero
      hint: find-link
      clue: '«Una pera», «una banana»: «o» le unisce?'
      clueMarks: [una pera, una banana]
      explanation: '«O» unisce «una pera» e «una banana» e fa scegliere: è una congiunzione.'
      signs: { o: congiunzione }
    - id: 109
      type: tapWord
      instruction: tap-conjunction
      picture: key
      prompt: Cerco le chiavi, ma trovo solo un bottone.
      say: Cerco le chiavi, ma trovo solo un bottone.
      options: [Cerco, le, chiavi, ma, trovo, solo, un, bottone]
      answer: ma
      hint: find-link
      clue: Cerco le chiavi. Trovo un bottone. Che cosa lega le frasi?
      clueMarks: [Cerco, trovo]
      explanation: '«Ma» unisce «cerco le chiavi» e «trovo solo un bottone»: è una congiunzione.'
      signs: { ma: congiunzione }
    - id: 110
      type: tapWord
      instruction: tap-conjunction
      picture: frog
      prompt: Nello stagno nuotano rane e girini.
      say: Nello stagno nuotano rane e girini.
      options: [Nello, stagno, nuotano, rane, e, girini]
      answer: e
      hint: find-link
      wrongHints: { Nello: preposition }
      clue: Nuotano le rane, nuotano i girini. Che cosa li unisce?
      clueMarks: [rane, girini]
      explanation: '«E» unisce i nomi «rane» e «girini»: è una congiunzione.'
      signs: { e: congiunzione }
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: 'Ho un criceto e due pesci.

        «Un» è una congiunzione.'
      look: [Un]
      answer: Falso
      hint: find-link
      clue: '«Un criceto»: «un» unisce due cose o va con un nome?'
      clueMarks: [un criceto]
      explanation: '«Un» è un articolo. La congiunzione è «e», che unisce «un criceto» e «due pesci».'
      signs: { un: articolo, e: congiunzione }
    - id: 112
      type: tapWord
      instruction: tap-conjunction
      prompt: Puoi colorare con i pastelli o con le tempere.
      options: [Puoi, colorare, con, i, pastelli, o, con, le, tempere]
      answer: o
      hint: two-choices
      wrongHints: { con: preposition }
      clue: "Con i pastelli, con le tempere: che cosa c'è in mezzo?"
      clueMarks: [con i pastelli, con le tempere]
      explanation: '«O» fa scegliere tra i pastelli e le tempere: è una congiunzione.'
      signs: { o: congiunzione }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-choice
      prompt: Il numero sette è pari ___ dispari?
      options: [e, ma, o]
      answer: o
      hint: find-choice
      wrongHints: { e: adds, ma: contrasts }
      clue: 'Pari, dispari: il sette può essere tutti e due?'
      clueMarks: [pari, dispari]
      explanation: Un numero non può essere pari e dispari insieme. «O» fa scegliere.
      signs: { o: congiunzione }
    - id: 202
      type: gapDrag
      instruction: gap-word
      prompt: Sara ___ Karim sono cugini.
      options: [ma, e, o]
      answer: e
      hint: both-or-one
      wrongHints: { o: chooses, ma: contrasts }
      clue: «Sono cugini» vale per uno solo o per tutti e due?
      clueMarks: [sono cugini]
      explanation: '«Sono cugini» parla di Sara e di Karim insieme. «E» unisce i due nomi.'
      signs: { e: congiunzione }
    - id: 203
      type: gapDrag
      instruction: gap-contrast
      prompt: Ho bussato, ___ nessuno ha aperto.
      options: [ma, o]
      answer: ma
      hint: find-contrast
      wrongHints: { o: chooses }
      clue: Busso e mi aspetto che aprano. Succede davvero?
      clueMarks: [Ho bussato, nessuno]
      explanation: Chi bussa aspetta che qualcuno apra. «Ma» dice che succede il contrario.
      signs: { ma: congiunzione }
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: 'Lo zaino è vecchio ma robusto.

        Che cosa indica «ma»?'
      look: [ma]
      options: [Un'aggiunta, Una scelta, Un contrasto]
      answer: Un contrasto
      hint: which-link
      wrongHints: { Una scelta: chooses }
      clue: 'Lo zaino è vecchio: ti aspetti che sia robusto?'
      clueMarks: [vecchio, robusto]
      explanation: '«Ma» mette in contrasto un difetto, «vecchio», e un pregio, «robusto».'
      signs: { ma: congiunzione }
    - id: 205
      type: gapDrag
      instruction: gap-word
      prompt: Il gatto dorme tra il divano ___ il muro.
      options: [ma, e, o]
      answer: e
      hint: both-or-one
      wrongHints: { o: chooses, ma: contrasts }
      clue: Per stare in mezzo basta una cosa o ne servono due?
      clueMarks: [tra]
      explanation: 'Il gatto sta in mezzo a due cose. «E» le unisce: il divano e il muro.'
      signs: { e: congiunzione }
    - id: 206
      type: gapDrag
      instruction: gap-choice
      prompt: La luce è accesa ___ spenta?
      options: [oppure, ma, e]
      answer: oppure
      hint: find-choice
      wrongHints: { ma: contrasts, e: adds }
      clue: 'Accesa, spenta: può essere tutte e due insieme?'
      clueMarks: [accesa, spenta]
      explanation: La luce non può essere accesa e spenta insieme. «Oppure» fa scegliere, come «o».
      signs: { oppure: congiunzione }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: 'Vieni oggi oppure domani?

        Che cosa indica «oppure»?'
      look: [oppure]
      options: [Una scelta, Un contrasto, Un'aggiunta]
      answer: Una scelta
      hint: which-link
      wrongHints: { Un contrasto: contrasts, Un'aggiunta: adds }
      clue: 'Oggi, domani: vieni tutti e due i giorni o uno solo?'
      clueMarks: [oggi, domani]
      explanation: '«Oppure» fa scegliere un giorno solo tra oggi e domani.'
      signs: { oppure: congiunzione }
    - id: 208
      type: gapDrag
      instruction: gap-contrast
      prompt: La balena non è un pesce, ___ un mammifero.
      options: [oppure, ma]
      answer: ma
      hint: find-contrast
      wrongHints: { oppure: chooses }
      clue: Sembra un pesce, invece è un mammifero. È una scelta?
      clueMarks: [non è, mammifero]
      explanation: '«Ma» mette in contrasto quello che la balena non è e quello che è.'
      signs: { ma: congiunzione }
    - id: 209
      type: gapDrag
      instruction: gap-word
      prompt: 'Non bevo tè ___ latte: solo acqua.'
      options: [però, né, ma]
      answer: né
      hint: find-negative
      wrongHints: { ma: contrasts, però: however }
      clue: Il tè? No. Il latte? No. Dico di no a tutti e due.
      clueMarks: [Non, tè, latte]
      explanation: '«Né» dice di no anche alla seconda cosa: non bevo tè e non bevo latte.'
      signs: { né: congiunzione }
    - id: 210
      type: choice
      instruction: choose-answer
      prompt: 'Compro il latte e le uova.

        Che cosa indica «e»?'
      look: [e]
      options: [Un contrasto, Una scelta, Un'aggiunta]
      answer: Un'aggiunta
      hint: which-link
      wrongHints: { Un contrasto: contrasts, Una scelta: chooses }
      clue: Nella borsa metto una cosa sola o tutte e due?
      clueMarks: [il latte, le uova]
      explanation: '«E» aggiunge le uova al latte: compro tutte e due le cose.'
      signs: { e: congiunzione }
    - id: 211
      type: gapDrag
      instruction: gap-contrast
      prompt: Vorrei giocare, ___ devo studiare.
      options: [oppure, però]
      answer: però
      hint: find-contrast
      wrongHints: { oppure: chooses }
      clue: Vorrei una cosa, devo farne un'altra. Posso scegliere?
      clueMarks: [Vorrei, devo]
      explanation: '«Però» mette in contrasto quello che vorrei e quello che devo fare, come «ma».'
      signs: { però: congiunzione }
    - id: 212
      type: gapDrag
      instruction: gap-choice
      prompt: 'Scegli un gusto solo: fragola ___ limone.'
      options: [o, ma, e]
      answer: o
      hint: find-choice
      wrongHints: { e: adds, ma: contrasts }
      clue: 'Fragola, limone: posso prenderli tutti e due?'
      clueMarks: [un gusto solo]
      explanation: Il gusto è uno solo. «O» fa scegliere tra fragola e limone.
      signs: { o: congiunzione }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-cause
      prompt: Leo ha festeggiato ___ ha vinto la gara.
      options: [quindi, perché]
      answer: perché
      hint: find-cause
      wrongHints: { quindi: result }
      clue: 'Ha festeggiato per un motivo: ha vinto. Come lo dico?'
      clueMarks: [ha vinto la gara]
      explanation: 'Leo ha festeggiato per un motivo: ha vinto la gara. «Perché» introduce la causa.'
      signs: { perché: congiunzione }
    - id: 302
      type: gapDrag
      instruction: gap-result
      prompt: La bici era rotta, ___ ho preso il tram.
      options: [quindi, se, perché]
      answer: quindi
      hint: find-result
      wrongHints: { perché: cause, se: condition }
      clue: '«Era rotta perché ho preso il tram»: ha senso? Prova le altre.'
      clueMarks: [era rotta, ho preso il tram]
      explanation: Prendere il tram è la conseguenza della bici rotta. «Quindi» la introduce.
      signs: { quindi: congiunzione }
    - id: 303
      type: gapDrag
      instruction: gap-condition
      prompt: '___ domani nevica, faremo un pupazzo.'
      options: [Se, Quindi, Poiché]
      answer: Se
      hint: find-condition
      wrongHints: { Quindi: result, Poiché: since }
      clue: Domani forse nevica, forse no. Il pupazzo è sicuro?
      clueMarks: [domani nevica]
      explanation: 'Il pupazzo si farà a una condizione: deve nevicare. «Se» introduce la condizione.'
      signs: { Se: congiunzione }
    - id: 304
      type: tapWord
      instruction: tap-conjunction
      picture: baby
      prompt: Parlo a bassa voce se il bebè dorme.
      say: Parlo a bassa voce se il bebè dorme.
      options: [Parlo, a, bassa, voce, se, il, bebè, dorme]
      answer: se
      hint: two-clauses
      wrongHints: { a: preposition }
      clue: Parlo a bassa voce. Il bebè dorme. Che cosa lega le due frasi?
      clueMarks: [Parlo, dorme]
      explanation: '«Se» unisce «parlo a bassa voce» alla sua condizione: «il bebè dorme».'
      signs:
        se: congiunzione
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: 'Bevo perché ho sete.

        Che cosa introduce «perché»?'
      look: [perché]
      options: [Una causa, Una condizione, Una conseguenza]
      answer: Una causa
      hint: what-follows
      wrongHints: { Una conseguenza: result, Una condizione: condition }
      clue: 'Che cosa succede prima: ho sete oppure bevo?'
      clueMarks: [ho sete]
      explanation: La sete è il motivo per cui bevo. «Perché» introduce la causa.
      signs: { perché: congiunzione }
    - id: 306
      type: gapDrag
      instruction: gap-result
      prompt: Pioveva, ___ abbiamo aperto gli ombrelli.
      options: [quindi, perché, se]
      answer: quindi
      hint: find-result
      wrongHints: { perché: cause, se: condition }
      clue: '«Pioveva perché abbiamo aperto gli ombrelli»: ha senso?'
      clueMarks: [Pioveva, abbiamo aperto]
      explanation: Aprire gli ombrelli è la conseguenza della pioggia. «Quindi» la introduce.
      signs: { quindi: congiunzione }
    - id: 307
      type: tapWord
      instruction: tap-conjunction
      picture: potted-plant
      prompt: Se ha luce, la pianta cresce bene.
      say: Se ha luce, la pianta cresce bene.
      options: [Se, ha, luce, la, pianta, cresce, bene]
      answer: Se
      hint: find-link
      clue: Ha luce. Cresce bene. Che cosa lega le due frasi?
      clueMarks: [ha luce, cresce bene]
      explanation: "«Se» sta all'inizio, ma unisce le due frasi e introduce la condizione: avere luce."
      signs: { Se: congiunzione }
    - id: 308
      type: gapDrag
      instruction: gap-cause
      prompt: Ho acceso la lampada ___ era buio.
      options: [oppure, perché, quindi]
      answer: perché
      hint: find-cause
      wrongHints: { quindi: result, oppure: chooses }
      clue: '«Ho acceso la lampada, quindi era buio»: ha senso?'
      clueMarks: [era buio]
      explanation: Il buio è il motivo per cui ho acceso la lampada. «Perché» introduce la causa.
      signs: { perché: congiunzione }
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: 'Se mi aiuti, finisco prima.

        Che cosa introduce «se»?'
      look: [se]
      options: [Un contrasto, Una condizione, Una conseguenza]
      answer: Una condizione
      hint: opposite-or-maybe
      wrongHints: { Un contrasto: contrasts, Una conseguenza: result }
      clue: "«Se mi aiuti»: l'aiuto è sicuro o soltanto possibile?"
      clueMarks: [mi aiuti]
      explanation: Finisco prima solo con il tuo aiuto. «Se» introduce la condizione.
      signs: { Se: congiunzione }
    - id: 310
      type: gapDrag
      instruction: gap-condition
      prompt: Si passa solo ___ il semaforo è verde.
      options: [quindi, se, perché]
      answer: se
      hint: find-condition
      wrongHints: { quindi: result, perché: cause }
      clue: Il semaforo a volte è verde, a volte no. Passo sempre?
      clueMarks: [solo, è verde]
      explanation: "Per passare c'è una condizione: il semaforo verde. «Se» la introduce."
      signs: { se: congiunzione }
    - id: 311
      type: tapWord
      instruction: tap-conjunction
      prompt: Poiché è tardi, Ines corre a casa.
      options: [Poiché, è, tardi, Ines, corre, a, casa]
      answer: Poiché
      hint: two-clauses
      wrongHints: { a: preposition, è: try-era }
      clue: È tardi. Ines corre a casa. Che cosa lega le due frasi?
      clueMarks: [è tardi, Ines corre]
      explanation: «Poiché» unisce le due frasi e introduce il motivo per cui Ines corre, come «perché».
      signs: { Poiché: congiunzione }
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: 'È tardi, perciò vado a letto.

        Che cosa introduce «perciò»?'
      look: [perciò]
      options: [Una condizione, Una causa, Una conseguenza]
      answer: Una conseguenza
      hint: what-follows
      wrongHints: { Una causa: cause, Una condizione: condition }
      clue: Prima si fa tardi. Andare a letto è il motivo o il risultato?
      clueMarks: [vado a letto]
      explanation: Andare a letto è la conseguenza dell'ora tarda. «Perciò» funziona come «quindi».
      signs: { perciò: congiunzione }
