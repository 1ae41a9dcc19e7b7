title: Passato, presente, futuro
order: 5
picture: hourglass-not-done
rule: Il passato dice che cosa è già successo. Il presente dice che cosa succede adesso. Il futuro dice che cosa succederà.
example: Ieri ho giocato. Adesso gioco. Domani giocherò.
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
  check-verb: 'Confronta il verbo: ieri «cantavo» o «ho cantato», adesso «canto», domani «canterò».'
  past: Il passato è per ciò che è già successo, come «ho cantato» o «cantavo».
  present: Il presente è per ciò che succede adesso, come «io canto».
  future: Il futuro è per ciò che deve ancora succedere, come «io canterò».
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
      explanation: '«Ieri ho giocato» dice una cosa già successa: è passato.'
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
      explanation: '«Adesso mangio» dice che cosa succede ora: è presente.'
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
      explanation: '«Domani andrò» dice una cosa che deve ancora succedere: è futuro.'
    - id: 104
      type: sort
      instruction: sort-sentences
      prompt: Passato o futuro?
      groups: [Passato, Futuro]
      options: [Domani nuoterò., Ieri ho corso., Domani ballerò., Ieri ho letto.]
      answer: [Ieri ho corso., Ieri ho letto.]
      hint: when-word
      wrongHints:
        { Ieri ho corso.: past, Ieri ho letto.: past, Domani nuoterò.: future, Domani ballerò.: future }
      explanation: '«Ho corso» e «ho letto» sono al passato. «Nuoterò» e «ballerò» sono al futuro.'
    - id: 105
      type: gapDrag
      instruction: gap-word
      prompt: Ieri Leo ___ un fiore.
      options: [ha piantato, pianterà]
      answer: ha piantato
      hint: when-word
      wrongHints: { pianterà: future }
      explanation: 'Ieri è già passato: Leo ha piantato un fiore.'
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
      explanation: '«Oggi splende» dice che cosa succede ora: è presente.'
    - id: 107
      type: sort
      instruction: sort-sentences
      prompt: Presente o futuro?
      groups: [Presente, Futuro]
      options: [Domani cucinerò., Domani uscirò., Adesso disegno., Domani partirò.]
      answer: [Adesso disegno.]
      hint: when-word
      wrongHints:
        {
          Adesso disegno.: present,
          Domani partirò.: future,
          Domani cucinerò.: future,
          Domani uscirò.: future,
        }
      explanation: '«Disegno» è al presente. «Partirò», «cucinerò» e «uscirò» sono al futuro.'
    - id: 108
      type: gapDrag
      instruction: gap-word
      prompt: Domani Ada ___ la zia.
      options: [vedrà, ha visto]
      answer: vedrà
      hint: when-word
      wrongHints: { ha visto: past }
      explanation: 'Domani deve ancora arrivare: Ada vedrà la zia.'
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
      explanation: '«Ieri è caduta» dice una cosa già successa: è passato.'
    - id: 110
      type: gapDrag
      instruction: gap-word
      picture: birthday-cake
      prompt: '___ faremo una torta.'
      say: '___ faremo una torta.'
      options: [Domani, Ieri]
      answer: Domani
      hint: check-verb
      wrongHints: { Ieri: past }
      explanation: '«Faremo» è al futuro e va con «domani».'
    - id: 111
      type: sort
      instruction: sort-sentences
      prompt: Passato o presente?
      groups: [Passato, Presente]
      options: [Ieri pioveva., Ieri ho riso., Ieri ho dormito., Adesso scrivo.]
      answer: [Ieri ho riso., Ieri ho dormito., Ieri pioveva.]
      hint: when-word
      wrongHints:
        { Ieri ho riso.: past, Ieri ho dormito.: past, Ieri pioveva.: past, Adesso scrivo.: present }
      explanation: '«Ho riso», «ho dormito» e «pioveva» sono al passato. «Scrivo» è al presente.'
    - id: 112
      type: gapDrag
      instruction: gap-word
      picture: tooth
      prompt: '___ ho perso un dente.'
      say: '___ ho perso un dente.'
      options: [Ieri, Domani]
      answer: Ieri
      hint: check-verb
      wrongHints: { Domani: future }
      explanation: '«Ho perso» è al passato e va con «ieri».'
  2:
    - id: 201
      type: choice
      instruction: choose-verb-tense
      prompt: Io salterò.
      options: [presente, passato, futuro]
      answer: futuro
      hint: check-verb
      wrongHints: { presente: present, passato: past }
      explanation: "«Salterò» dice un'azione che deve ancora succedere: è futuro."
    - id: 202
      type: choice
      instruction: choose-verb-tense
      prompt: Tu hai bevuto.
      options: [passato, futuro, presente]
      answer: passato
      hint: check-verb
      wrongHints: { presente: present, futuro: future }
      explanation: "«Hai bevuto» dice un'azione già successa: è passato."
    - id: 203
      type: choice
      instruction: choose-verb-tense
      prompt: Lei dorme.
      options: [futuro, passato, presente]
      answer: presente
      hint: check-verb
      wrongHints: { passato: past, futuro: future }
      explanation: "«Dorme» dice un'azione che succede adesso: è presente."
    - id: 204
      type: sort
      instruction: sort-cards
      prompt: Passato o futuro?
      groups: [Passato, Futuro]
      options: [ho lavato, ho aperto, aprirò, laverò]
      answer: [ho lavato, ho aperto]
      hint: check-verb
      wrongHints: { ho lavato: past, ho aperto: past, laverò: future, aprirò: future }
      explanation: '«Ho lavato» e «ho aperto» sono al passato. «Laverò» e «aprirò» sono al futuro.'
    - id: 205
      type: choice
      instruction: choose-verb-tense
      prompt: Noi correremo.
      options: [passato, futuro, presente]
      answer: futuro
      hint: check-verb
      wrongHints: { presente: present, passato: past }
      explanation: "«Correremo» dice un'azione che deve ancora succedere: è futuro."
    - id: 206
      type: sort
      instruction: sort-cards
      prompt: Passato o presente?
      groups: [Passato, Presente]
      options: [lui rideva, io parlo, lui ride, tu scrivi]
      answer: [lui rideva]
      hint: check-verb
      wrongHints: { lui rideva: past, lui ride: present, io parlo: present, tu scrivi: present }
      explanation: '«Rideva» è al passato. «Ride», «parlo» e «scrivi» sono al presente.'
    - id: 207
      type: trueFalse
      instruction: true-false
      prompt: '«Leggerà» è un verbo al futuro.'
      answer: Vero
      hint: check-verb
      explanation: "«Leggerà» dice un'azione che deve ancora succedere: è futuro."
    - id: 208
      type: choice
      instruction: choose-verb-tense
      prompt: Io camminavo.
      options: [presente, futuro, passato]
      answer: passato
      hint: check-verb
      wrongHints: { presente: present, futuro: future }
      explanation: "«Camminavo» dice un'azione già successa: è passato."
    - id: 209
      type: sort
      instruction: sort-cards
      prompt: Presente o futuro?
      groups: [Presente, Futuro]
      options: [io bevo, lei ascolta, noi usciamo, lei ascolterà]
      answer: [noi usciamo, lei ascolta, io bevo]
      hint: check-verb
      wrongHints: { noi usciamo: present, lei ascolta: present, io bevo: present, lei ascolterà: future }
      explanation: '«Usciamo», «ascolta» e «bevo» sono al presente. «Ascolterà» è al futuro.'
    - id: 210
      type: trueFalse
      instruction: true-false
      prompt: '«Nuotava» è un verbo al presente.'
      answer: Falso
      hint: check-verb
      explanation: '«Nuotava» è al passato. Al presente si dice «nuota».'
    - id: 211
      type: choice
      instruction: choose-verb-tense
      prompt: Loro ballano.
      options: [presente, futuro, passato]
      answer: presente
      hint: check-verb
      wrongHints: { passato: past, futuro: future }
      explanation: "«Ballano» dice un'azione che succede adesso: è presente."
    - id: 212
      type: sort
      instruction: sort-cards
      prompt: Passato o futuro?
      groups: [Passato, Futuro]
      options: [partirà, tu giocherai, tu giocavi, è partito]
      answer: [tu giocavi, è partito]
      hint: check-verb
      wrongHints: { tu giocavi: past, è partito: past, tu giocherai: future, partirà: future }
      explanation: '«Giocavi» ed «è partito» sono al passato. «Giocherai» e «partirà» sono al futuro.'
  3:
    - id: 301
      type: choice
      instruction: to-future
      picture: locomotive
      prompt: Il treno parte.
      say: Il treno parte.
      options: [Il treno partiva., Il treno è partito., Il treno partirà.]
      answer: Il treno partirà.
      hint: check-verb
      wrongHints: { Il treno partiva.: past, Il treno è partito.: past }
      explanation: '«Parte» è al presente. Al futuro diventa «partirà».'
    - id: 302
      type: choice
      instruction: to-past
      picture: violin
      prompt: Nina suona il violino.
      say: Nina suona il violino.
      options: [Nina suonerà il violino., Nina suonava il violino.]
      answer: Nina suonava il violino.
      hint: check-verb
      wrongHints: { Nina suonerà il violino.: future }
      explanation: '«Suona» è al presente. «Suonava» è al passato.'
    - id: 303
      type: choice
      instruction: to-present
      picture: dog
      prompt: Il cane abbaiava.
      say: Il cane abbaiava.
      options: [Il cane abbaia., Il cane abbaierà., Il cane ha abbaiato.]
      answer: Il cane abbaia.
      hint: check-verb
      wrongHints: { Il cane abbaierà.: future, Il cane ha abbaiato.: past }
      explanation: '«Abbaiava» è al passato. Al presente diventa «abbaia».'
    - id: 304
      type: gapDrag
      instruction: gap-future
      prompt: "Io dipingo.\nIo ___."
      options: [dipingerò, dipingevo, ho dipinto]
      answer: dipingerò
      hint: check-verb
      wrongHints: { dipingevo: past, ho dipinto: past }
      explanation: '«Dipingo» è al presente. Al futuro diventa «dipingerò».'
    - id: 305
      type: choice
      instruction: to-past
      picture: cooked-rice
      prompt: Papà cucinerà il riso.
      say: Papà cucinerà il riso.
      options: [Papà cucinava il riso., Papà cucina il riso.]
      answer: Papà cucinava il riso.
      hint: check-verb
      wrongHints: { Papà cucina il riso.: present }
      explanation: '«Cucinerà» è al futuro. «Cucinava» è al passato.'
    - id: 306
      type: gapDrag
      instruction: gap-present
      prompt: "Tu hai vinto.\nTu ___."
      options: [vincerai, vincevi, vinci]
      answer: vinci
      hint: check-verb
      wrongHints: { vincerai: future, vincevi: past }
      explanation: '«Hai vinto» è al passato. Al presente diventa «vinci».'
    - id: 307
      type: choice
      instruction: to-future
      picture: honeybee x3
      prompt: Le api volavano.
      say: Le api volavano.
      options: [Le api volano., Le api voleranno., Le api hanno volato.]
      answer: Le api voleranno.
      hint: check-verb
      wrongHints: { Le api volano.: present, Le api hanno volato.: past }
      explanation: '«Volavano» è al passato. Al futuro diventa «voleranno».'
    - id: 308
      type: gapDrag
      instruction: gap-past
      prompt: "Noi studieremo.\nNoi ___."
      options: [studiamo, studiavamo]
      answer: studiavamo
      hint: check-verb
      wrongHints: { studiamo: present }
      explanation: '«Studieremo» è al futuro. «Studiavamo» è al passato.'
    - id: 309
      type: choice
      instruction: to-present
      picture: envelope
      prompt: Omar scriverà una lettera.
      say: Omar scriverà una lettera.
      options: [Omar scriveva una lettera., Omar scrive una lettera., Omar ha scritto una lettera.]
      answer: Omar scrive una lettera.
      hint: check-verb
      wrongHints: { Omar scriveva una lettera.: past, Omar ha scritto una lettera.: past }
      explanation: '«Scriverà» è al futuro. Al presente diventa «scrive».'
    - id: 310
      type: gapDrag
      instruction: gap-future
      prompt: "Voi avete pulito.\nVoi ___."
      options: [pulivate, pulirete, pulite]
      answer: pulirete
      hint: check-verb
      wrongHints: { pulite: present, pulivate: past }
      explanation: '«Avete pulito» è al passato. Al futuro diventa «pulirete».'
    - id: 311
      type: choice
      instruction: to-past
      picture: frog
      prompt: La rana salta.
      say: La rana salta.
      options: [La rana salterà., La rana saltava.]
      answer: La rana saltava.
      hint: check-verb
      wrongHints: { La rana salterà.: future }
      explanation: '«Salta» è al presente. «Saltava» è al passato.'
    - id: 312
      type: gapDrag
      instruction: gap-present
      prompt: "Loro arriveranno.\nLoro ___."
      options: [sono arrivati, arrivavano, arrivano]
      answer: arrivano
      hint: check-verb
      wrongHints: { arrivavano: past, sono arrivati: past }
      explanation: '«Arriveranno» è al futuro. Al presente diventa «arrivano».'
