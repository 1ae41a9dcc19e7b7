title: Passato, presente, futuro
order: 5
picture: hourglass-not-done
restsOn: [g1-verbs]
rule: Il passato dice che cosa è già successo. Il presente dice che cosa succede adesso. Il futuro dice che cosa succederà.
instructions:
  choose-tense: Tocca il tempo della frase.
  choose-verb-tense: Tocca il tempo del verbo.
  to-past: Tocca la stessa frase al passato.
  to-present: Tocca la stessa frase al presente.
  to-future: Tocca la stessa frase al futuro.
  gap-past: Metti nello spazio il verbo al passato.
  gap-present: Metti nello spazio il verbo al presente.
  gap-future: Metti nello spazio il verbo al futuro.
hints:
  when-word: Cerca la parola che dice quando. È già successo, succede ora o deve succedere?
  past: Il passato è per ciò che è già successo, come «ho cantato» o «cantavo».
  present: Il presente è per ciò che succede adesso, come «io canto».
  future: Il futuro è per ciò che deve ancora succedere, come «io canterò».
  done-or-not: Guarda il verbo. Dice una cosa già successa o una cosa che deve ancora succedere?
  yesterday: '«Ieri» va con le cose già successe. Guarda il verbo: questa cosa è già successa?'
  tomorrow: '«Domani» deve ancora arrivare. Guarda il verbo: questa cosa deve ancora succedere?'
  compare-io: 'Il verbo somiglia a «ieri cantavo», «adesso canto» o «domani canterò»?'
  compare-tu: 'Il verbo somiglia a «ieri hai cantato», «adesso canti» o «domani canterai»?'
  compare-lei: 'Il verbo somiglia a «ieri rideva», «adesso ride» o «domani riderà»?'
  compare-noi: 'Il verbo somiglia a «ieri cantavamo», «adesso cantiamo» o «domani canteremo»?'
  compare-loro: 'Il verbo somiglia a «ieri cantavano», «adesso cantano» o «domani canteranno»?'
  try-ieri: 'Prova ogni verbo con «ieri». Se si può dire, il verbo è al passato.'
  future-ending: 'Guarda come finisce ogni verbo. Il futuro ha una R verso la fine, come «canterò».'
  happening-now: 'Leggi un verbo alla volta. Quale dice una cosa che sta succedendo proprio adesso?'
  past-or-future: Cerca la parola che dice quando. È già successo o deve ancora succedere?
  present-or-future: Cerca la parola che dice quando. Succede ora o deve ancora succedere?
  past-or-present: Cerca la parola che dice quando. È già successo o succede ora?
lessons:
  1:
    schema:
      - picture: left-arrow
        term: Passato
        test: È già successo? Va con «ieri».
        example: <Ieri> <ho cantato:verbo>. <Ieri> <cantavo:verbo>.
      - picture: down-arrow
        term: Presente
        test: Succede ora? Va con «adesso» e «oggi».
        example: <Adesso> <canto:verbo>.
      - picture: right-arrow
        term: Futuro
        test: Deve ancora succedere? Va con «domani».
        example: <Domani> <canterò:verbo>.
    steps:
      - lapis: «Adesso» dice che succede proprio ora. Il verbo è al presente.
        show: <Adesso> <lavo:verbo> il cane.
        picture: down-arrow
      - lapis: 'Metto «ieri»: è già successo. Il verbo cambia e va al passato.'
        show: <Ieri> <ho lavato:verbo> il cane.
        picture: left-arrow
      - lapis: 'Metto «domani»: deve ancora succedere. Il verbo va al futuro.'
        show: <Domani> <laverò:verbo> il cane.
        picture: right-arrow
    practice:
      lapis: 'Ora prova tu. «Ieri» dice che è già successo: tocca «passato».'
      type: choice
      picture: bus
      prompt: Ieri ho preso l'autobus.
      say: Ieri ho preso l'autobus.
      options: [presente, passato, futuro]
      answer: passato
      explanation: '«Ieri ho preso» dice una cosa già successa: è passato.'
      signs: { ho preso: verbo }
  2:
    schema:
      - picture: left-arrow
        term: Passato
        test: Puoi dirlo con «ieri»?
        example: <ho> cant<ato>, <è> and<ato>, cant<avo>, cant<avi>, cant<ava>, legg<eva>
      - picture: right-arrow
        term: Futuro
        test: Finisce come «canterò», «canterà», «canteremo»?
        example: cante<rò>, cante<rai>, cante<rà>, cante<remo>
      - picture: down-arrow
        term: Presente
        test: 'Non è passato né futuro: succede adesso?'
        example: io cant<o>, lei cant<a>, loro cant<ano>
    steps:
      - lapis: Qui nessuna parola dice quando. Me lo dice il verbo.
        show: Ada <mangerà:verbo>.
      - lapis: 'Provo con «ieri»: non va. Guardo la fine: è come «canterà».'
        show: "mange<rà>\ncante<rà>"
        silent: yes
      - lapis: Questa fine dice che deve ancora succedere. È futuro!
        show: <Domani> Ada mange<rà>.
        picture: right-arrow
    practice:
      lapis: 'Ora prova tu. «Ieri io disegnavo» si può dire: tocca «passato».'
      type: choice
      prompt: Io disegnavo.
      options: [presente, passato, futuro]
      answer: passato
      explanation: 'Si può dire «ieri disegnavo»: è già successo, è passato.'
      signs: { disegnavo: verbo }
  3:
    schema:
      - picture: left-arrow
        term: Al passato
        test: Comincia con «ieri» e cambia il verbo.
        example: lei cant<ava>, noi cant<avamo>, lei <ha> cant<ato>
      - picture: down-arrow
        term: Al presente
        test: Comincia con «proprio adesso» e cambia il verbo.
        example: tu cant<i>, lei cant<a>, loro cant<ano>
      - picture: right-arrow
        term: Al futuro
        test: Cerca la fine del futuro, con la R.
        example: cante<rò>, cante<rà>, cante<rete>, cante<ranno>
    steps:
      - lapis: 'Voglio questa frase al futuro. Trovo il verbo: cambia solo lui.'
        show: Leo <gioca:verbo> a carte.
      - lapis: Penso a domani. Il verbo prende la fine del futuro, come «canterà».
        show: Leo gioche<rà> a carte.
        picture: right-arrow
      - lapis: Per il passato penso a ieri. Il verbo finisce come «cantava».
        show: Leo gioc<ava> a carte.
        picture: left-arrow
    practice:
      lapis: 'Ora prova tu, al presente. Proprio adesso Ada ride: tocca «Ada ride».'
      type: choice
      prompt: Ada rideva.
      options: [Ada riderà., Ada ride.]
      answer: Ada ride.
      explanation: '«Ride» succede proprio adesso: è presente.'
      signs: { ride: verbo }
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-tense
      picture: soccer-ball
      prompt: Ieri ho giocato a palla.
      say: Ieri ho giocato a palla.
      options: [presente, passato, futuro]
      answer: passato
      hint: when-word
      wrongHints: { presente: present, futuro: future }
      clue: La partita era ieri. È già finita o deve cominciare?
      clueMarks: [Ieri]
      explanation: '«Ieri ho giocato» dice una cosa già successa: è passato.'
      signs: { ho giocato: verbo }
    - id: 102
      type: choice
      instruction: choose-tense
      picture: red-apple
      prompt: Adesso mangio una mela.
      say: Adesso mangio una mela.
      options: [futuro, presente, passato]
      answer: presente
      hint: when-word
      wrongHints: { passato: past, futuro: future }
      clue: Ho la mela in mano e la mordo. Quando succede?
      clueMarks: [Adesso]
      explanation: '«Adesso mangio» dice che cosa succede ora: è presente.'
      signs: { mangio: verbo }
    - id: 103
      type: choice
      instruction: choose-tense
      picture: school
      prompt: Domani andrò a scuola.
      say: Domani andrò a scuola.
      options: [presente, futuro, passato]
      answer: futuro
      hint: when-word
      wrongHints: { presente: present, passato: past }
      clue: '«Domani»: sono già a scuola o devo ancora andarci?'
      clueMarks: [Domani]
      explanation: '«Domani andrò» dice una cosa che deve ancora succedere: è futuro.'
      signs: { andrò: verbo }
    - id: 104
      type: sort
      instruction: sort-sentences
      prompt: Passato o futuro?
      groups: [Passato, Futuro]
      options: [Domani nuoterò., Ieri ho corso., Domani ballerò., Ieri ho letto.]
      answer: [Ieri ho corso., Ieri ho letto.]
      hint: past-or-future
      wrongHints:
        { Ieri ho corso.: past, Ieri ho letto.: past, Domani nuoterò.: future, Domani ballerò.: future }
      clue: «Ieri ho corso» è già successo. E «domani nuoterò»?
      clueMarks: [Ieri, Domani]
      explanation: 'Le cose di ieri sono già successe: passato. Quelle di domani non ancora: futuro.'
      signs: { ho corso: verbo, nuoterò: verbo }
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: Ieri Leo ___ un fiore.
      options: [ha piantato, pianterà]
      answer: ha piantato
      hint: past-or-future
      wrongHints: { pianterà: future }
      clue: '«Ieri»: il fiore è già nella terra, o non ancora?'
      clueMarks: [Ieri]
      explanation: 'Ieri è già passato: Leo ha piantato un fiore.'
      signs: { ha piantato: verbo }
    - id: 106
      type: choice
      instruction: choose-tense
      picture: sun
      prompt: Oggi splende il sole.
      say: Oggi splende il sole.
      options: [futuro, presente, passato]
      answer: presente
      hint: when-word
      wrongHints: { passato: past, futuro: future }
      clue: Guardo fuori e il sole c'è. Quando splende?
      clueMarks: [Oggi]
      explanation: '«Oggi splende» dice che cosa succede ora: è presente.'
      signs: { splende: verbo }
    - id: 107
      type: sort
      instruction: sort-sentences
      prompt: Presente o futuro?
      groups: [Presente, Futuro]
      options: [Domani cucinerò., Domani uscirò., Adesso disegno., Domani partirò.]
      answer: [Adesso disegno.]
      hint: present-or-future
      wrongHints:
        {
          Adesso disegno.: present,
          Domani partirò.: future,
          Domani cucinerò.: future,
          Domani uscirò.: future,
        }
      clue: «Domani partirò» deve ancora succedere. E «adesso disegno»?
      clueMarks: [Adesso, Domani]
      explanation: '«Adesso disegno» succede ora: presente. «Domani» deve ancora arrivare: futuro.'
      signs: { disegno: verbo, partirò: verbo }
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Domani Ada ___ la zia.
      options: [vedrà, ha visto]
      answer: vedrà
      hint: past-or-future
      wrongHints: { ha visto: past }
      clue: '«Domani»: Ada è già stata dalla zia, o non ancora?'
      clueMarks: [Domani]
      explanation: 'Domani deve ancora arrivare: Ada vedrà la zia.'
      signs: { vedrà: verbo }
    - id: 109
      type: choice
      instruction: choose-tense
      picture: cloud-with-snow
      prompt: Ieri è caduta la neve.
      say: Ieri è caduta la neve.
      options: [passato, futuro, presente]
      answer: passato
      hint: when-word
      wrongHints: { presente: present, futuro: future }
      clue: '«Ieri»: la neve è già a terra o deve ancora cadere?'
      clueMarks: [Ieri]
      explanation: '«Ieri è caduta» dice una cosa già successa: è passato.'
      signs: { è caduta: verbo }
    - id: 110
      type: gapDrag
      instruction: gap-word
      picture: birthday-cake
      prompt: '___ faremo una torta.'
      say: '___ faremo una torta.'
      options: [Domani, Ieri]
      answer: Domani
      hint: done-or-not
      wrongHints: { Ieri: yesterday }
      clue: '«Faremo»: la torta è già pronta, o non ancora?'
      clueMarks: [faremo]
      explanation: '«Faremo» è al futuro e va con «domani».'
      signs: { faremo: verbo }
    - id: 111
      type: sort
      instruction: sort-sentences
      prompt: Passato o presente?
      groups: [Passato, Presente]
      options: [Ieri pioveva., Ieri ho riso., Ieri ho dormito., Adesso scrivo.]
      answer: [Ieri ho riso., Ieri ho dormito., Ieri pioveva.]
      hint: past-or-present
      wrongHints:
        { Ieri ho riso.: past, Ieri ho dormito.: past, Ieri pioveva.: past, Adesso scrivo.: present }
      clue: «Ieri pioveva» è già successo. E «adesso scrivo»?
      clueMarks: [Ieri, Adesso]
      explanation: 'Le cose di ieri sono già successe: passato. «Adesso scrivo» succede ora: presente.'
      signs: { pioveva: verbo, scrivo: verbo }
    - id: 112
      type: gapDrag
      instruction: gap-word
      picture: tooth
      prompt: '___ ho perso un dente.'
      say: '___ ho perso un dente.'
      options: [Ieri, Domani]
      answer: Ieri
      hint: done-or-not
      wrongHints: { Domani: tomorrow }
      clue: '«Ho perso»: il dente è già caduto, o non ancora?'
      clueMarks: [ho perso]
      explanation: '«Ho perso» è al passato e va con «ieri».'
      signs: { ho perso: verbo }
  2:
    - id: 201
      type: choice
      instruction: choose-verb-tense
      prompt: Io salterò.
      options: [presente, passato, futuro]
      answer: futuro
      hint: compare-io
      wrongHints: { presente: present, passato: past }
      clue: '«Salterò» finisce come «domani canterò». Quando succede?'
      clueMarks: [salte<rò>]
      explanation: '«Salterò» finisce come «canterò»: deve ancora succedere, è futuro.'
      signs: { salterò: verbo }
    - id: 202
      type: choice
      instruction: choose-verb-tense
      prompt: Tu hai bevuto.
      options: [passato, futuro, presente]
      answer: passato
      hint: compare-tu
      wrongHints: { presente: present, futuro: future }
      clue: '«Ieri tu hai bevuto»: si può dire?'
      clueMarks: [hai bevuto]
      explanation: 'Si può dire «ieri hai bevuto»: è già successo, è passato.'
      signs: { hai bevuto: verbo }
    - id: 203
      type: choice
      instruction: choose-verb-tense
      prompt: Lei dorme.
      options: [futuro, passato, presente]
      answer: presente
      hint: compare-lei
      wrongHints: { passato: past, futuro: future }
      clue: Si dice «ieri lei dorme» o «adesso lei dorme»?
      clueMarks: [dorme]
      explanation: 'Si dice «adesso lei dorme»: succede ora, è presente.'
      signs: { dorme: verbo }
    - id: 204
      type: sort
      instruction: sort-cards
      prompt: Passato o futuro?
      groups: [Passato, Futuro]
      options: [ho lavato, ho aperto, aprirò, laverò]
      answer: [ho lavato, ho aperto]
      hint: try-ieri
      wrongHints: { ho lavato: past, ho aperto: past, laverò: future, aprirò: future }
      clue: «Ieri ho lavato» si può dire. E «ieri laverò»?
      clueMarks: [ho lavato, lave<rò>]
      explanation: 'Ieri ho lavato, ieri ho aperto: passato. Domani laverò, domani aprirò: futuro.'
      signs: { ho lavato: verbo, laverò: verbo }
    - id: 205
      type: choice
      instruction: choose-verb-tense
      prompt: Noi correremo.
      options: [passato, futuro, presente]
      answer: futuro
      hint: compare-noi
      wrongHints: { presente: present, passato: past }
      clue: '«Correremo» finisce come «domani canteremo». Quando succede?'
      clueMarks: [corre<remo>]
      explanation: '«Correremo» finisce come «canteremo»: deve ancora succedere, è futuro.'
      signs: { correremo: verbo }
    - id: 206
      type: sort
      instruction: sort-cards
      prompt: Passato o presente?
      groups: [Passato, Presente]
      options: [lui rideva, io parlo, lui ride, tu scrivi]
      answer: [lui rideva]
      hint: try-ieri
      wrongHints: { lui rideva: past, lui ride: present, io parlo: present, tu scrivi: present }
      clue: «Ieri lui rideva» si può dire. E «ieri tu scrivi»?
      clueMarks: [rideva, scrivi]
      explanation: 'Solo «rideva» va con «ieri»: è passato. Gli altri verbi vanno con «adesso»: presente.'
      signs: { rideva: verbo, scrivi: verbo }
    - id: 207
      type: trueFalse
      instruction: true-false
      prompt: '«Leggerà» è un verbo al futuro.'
      look: [Leggerà]
      answer: Vero
      hint: compare-lei
      clue: '«Ieri leggerà», «domani leggerà»: quale si può dire?'
      clueMarks: [Legge<rà>]
      explanation: '«Leggerà» finisce come «canterà»: deve ancora succedere, è futuro.'
      signs: { Leggerà: verbo }
    - id: 208
      type: choice
      instruction: choose-verb-tense
      prompt: Io camminavo.
      options: [presente, futuro, passato]
      answer: passato
      hint: compare-io
      wrongHints: { presente: present, futuro: future }
      clue: '«Ieri io camminavo»: si può dire?'
      clueMarks: [cammin<avo>]
      explanation: 'Si può dire «ieri camminavo»: è già successo, è passato.'
      signs: { camminavo: verbo }
    - id: 209
      type: sort
      instruction: sort-cards
      prompt: Presente o futuro?
      groups: [Presente, Futuro]
      options: [io bevo, lei ascolta, noi usciamo, lei ascolterà]
      answer: [noi usciamo, lei ascolta, io bevo]
      hint: future-ending
      wrongHints: { noi usciamo: present, lei ascolta: present, io bevo: present, lei ascolterà: future }
      clue: '«Ascolta» o «ascolterà»: quale finisce come «canterà»?'
      clueMarks: [ascolt<a>, ascolte<rà>]
      explanation: '«Ascolterà» finisce come «canterà»: futuro. Gli altri dicono che cosa succede adesso.'
      signs: { ascolta: verbo, ascolterà: verbo }
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: '«Nuotava» è un verbo al presente.'
      look: [Nuotava]
      answer: Falso
      hint: compare-lei
      clue: «Nuotava» finisce come «canta» o come «cantava»?
      clueMarks: [Nuot<ava>]
      explanation: 'Si dice «ieri nuotava»: è passato. Al presente si dice «nuota».'
      signs: { Nuotava: verbo }
    - id: 211
      type: choice
      instruction: choose-verb-tense
      prompt: Loro ballano.
      options: [presente, futuro, passato]
      answer: presente
      hint: compare-loro
      wrongHints: { passato: past, futuro: future }
      clue: Si dice «ieri ballano» o «adesso ballano»?
      clueMarks: [ballano]
      explanation: 'Si dice «adesso loro ballano»: succede ora, è presente.'
      signs: { ballano: verbo }
    - id: 212
      type: sort
      instruction: sort-cards
      prompt: Passato o futuro?
      groups: [Passato, Futuro]
      options: [partirà, tu giocherai, tu giocavi, è partito]
      answer: [tu giocavi, è partito]
      hint: try-ieri
      wrongHints: { tu giocavi: past, è partito: past, tu giocherai: future, partirà: future }
      clue: «Ieri tu giocavi» si può dire. E «ieri tu giocherai»?
      clueMarks: [gioc<avi>, gioche<rai>]
      explanation: 'Ieri giocavi, ieri è partito: passato. Domani giocherai, domani partirà: futuro.'
      signs: { giocavi: verbo, giocherai: verbo }
  3:
    - id: 301
      type: choice
      instruction: to-future
      picture: locomotive
      prompt: Il treno parte.
      say: Il treno parte.
      options: [Il treno partiva., Il treno è partito., Il treno partirà.]
      answer: Il treno partirà.
      hint: future-ending
      wrongHints: { Il treno partiva.: past, Il treno è partito.: past }
      clue: Il treno è ancora fermo. Quale verbo finisce come «canterà»?
      clueMarks: [parte]
      explanation: '«Partirà» finisce come «canterà»: deve ancora succedere, è futuro.'
      signs: { partirà: verbo }
    - id: 302
      type: choice
      instruction: to-past
      picture: violin
      prompt: Nina suona il violino.
      say: Nina suona il violino.
      options: [Nina suonerà il violino., Nina suonava il violino.]
      answer: Nina suonava il violino.
      hint: try-ieri
      wrongHints: { Nina suonerà il violino.: future }
      clue: Oggi canta, ieri cantava. Oggi suona, ieri…?
      clueMarks: [suona]
      explanation: 'Si dice «ieri Nina suonava»: è già successo, è passato.'
      signs: { suonava: verbo }
    - id: 303
      type: choice
      instruction: to-present
      picture: dog
      prompt: Il cane abbaiava.
      say: Il cane abbaiava.
      options: [Il cane abbaia., Il cane abbaierà., Il cane ha abbaiato.]
      answer: Il cane abbaia.
      hint: happening-now
      wrongHints: { Il cane abbaierà.: future, Il cane ha abbaiato.: past }
      clue: 'Ieri cantava, adesso canta. Ieri abbaiava, adesso…?'
      clueMarks: [abbaiava]
      explanation: 'Si dice «adesso il cane abbaia»: succede ora, è presente.'
      signs: { abbaia: verbo }
    - id: 304
      type: gapDrag
      instruction: gap-future
      prompt: "Io dipingo.\nIo ___."
      options: [dipingerò, dipingevo, ho dipinto]
      answer: dipingerò
      hint: future-ending
      wrongHints: { dipingevo: past, ho dipinto: past }
      clue: Io canto, domani canterò. Io dipingo, domani…?
      clueMarks: [dipingo]
      explanation: '«Dipingerò» finisce come «canterò»: deve ancora succedere, è futuro.'
      signs: { dipingerò: verbo }
    - id: 305
      type: choice
      instruction: to-past
      picture: cooked-rice
      prompt: Papà cucinerà il riso.
      say: Papà cucinerà il riso.
      options: [Papà cucinava il riso., Papà cucina il riso.]
      answer: Papà cucinava il riso.
      hint: try-ieri
      wrongHints: { Papà cucina il riso.: present }
      clue: Domani canterà, ieri cantava. Domani cucinerà, ieri…?
      clueMarks: [cucinerà]
      explanation: 'Si dice «ieri papà cucinava»: è già successo, è passato.'
      signs: { cucinava: verbo }
    - id: 306
      type: gapDrag
      instruction: gap-present
      prompt: "Tu hai vinto.\nTu ___."
      options: [vincerai, vincevi, vinci]
      answer: vinci
      hint: happening-now
      wrongHints: { vincerai: future, vincevi: past }
      clue: Ieri hai cantato, adesso canti. Ieri hai vinto, adesso…?
      clueMarks: [hai vinto]
      explanation: 'Si dice «adesso tu vinci»: succede ora, è presente.'
      signs: { vinci: verbo }
    - id: 307
      type: choice
      instruction: to-future
      picture: honeybee x3
      prompt: Le api volavano.
      say: Le api volavano.
      options: [Le api volano., Le api voleranno., Le api hanno volato.]
      answer: Le api voleranno.
      hint: future-ending
      wrongHints: { Le api volano.: present, Le api hanno volato.: past }
      clue: Ieri cantavano, domani canteranno. Ieri volavano, domani…?
      clueMarks: [volavano]
      explanation: '«Voleranno» finisce come «canteranno»: deve ancora succedere, è futuro.'
      signs: { voleranno: verbo }
    - id: 308
      type: gapDrag
      instruction: gap-past
      prompt: "Noi studieremo.\nNoi ___."
      options: [studiamo, studiavamo]
      answer: studiavamo
      hint: try-ieri
      wrongHints: { studiamo: present }
      clue: Con «cantare» dico «ieri cantavamo». E con «studiare»?
      clueMarks: [studieremo]
      explanation: 'Si dice «ieri noi studiavamo»: è già successo, è passato.'
      signs: { studiavamo: verbo }
    - id: 309
      type: choice
      instruction: to-present
      picture: envelope
      prompt: Omar scriverà una lettera.
      say: Omar scriverà una lettera.
      options: [Omar scriveva una lettera., Omar scrive una lettera., Omar ha scritto una lettera.]
      answer: Omar scrive una lettera.
      hint: happening-now
      wrongHints: { Omar scriveva una lettera.: past, Omar ha scritto una lettera.: past }
      clue: 'Domani canterà, adesso canta. Domani scriverà, adesso…?'
      clueMarks: [scriverà]
      explanation: 'Si dice «adesso Omar scrive»: succede ora, è presente.'
      signs: { scrive: verbo }
    - id: 310
      type: gapDrag
      instruction: gap-future
      prompt: "Voi avete pulito.\nVoi ___."
      options: [pulivate, pulirete, pulite]
      answer: pulirete
      hint: future-ending
      wrongHints: { pulite: present, pulivate: past }
      clue: Dico «domani canterete». Quale verbo finisce allo stesso modo?
      clueMarks: [avete pulito]
      explanation: '«Pulirete» finisce come «canterete»: deve ancora succedere, è futuro.'
      signs: { pulirete: verbo }
    - id: 311
      type: choice
      instruction: to-past
      picture: frog
      prompt: La rana salta.
      say: La rana salta.
      options: [La rana salterà., La rana saltava.]
      answer: La rana saltava.
      hint: try-ieri
      wrongHints: { La rana salterà.: future }
      clue: Oggi canta, ieri cantava. Oggi salta, ieri…?
      clueMarks: [salta]
      explanation: 'Si dice «ieri la rana saltava»: è già successo, è passato.'
      signs: { saltava: verbo }
    - id: 312
      type: gapDrag
      instruction: gap-present
      prompt: "Loro arriveranno.\nLoro ___."
      options: [sono arrivati, arrivavano, arrivano]
      answer: arrivano
      hint: happening-now
      wrongHints: { arrivavano: past, sono arrivati: past }
      clue: Domani canteranno, adesso cantano. Domani arriveranno, adesso…?
      clueMarks: [arriveranno]
      explanation: 'Si dice «adesso loro arrivano»: succede ora, è presente.'
      signs: { arrivano: verbo }
