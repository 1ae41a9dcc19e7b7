title: Gli aggettivi possessivi
order: 2
picture: backpack
rule: "L'aggettivo possessivo dice di chi è qualcosa: mio, tuo, suo, nostro, vostro, loro. Concorda con il nome che accompagna. Solo «loro» non cambia mai."
example: Il mio zaino, la mia penna, i miei libri.
instructions:
  tap-possessive: Tocca l'aggettivo possessivo.
  gap-possessive: Metti il possessivo giusto nello spazio.
hints:
  whose: 'Il possessivo dice a chi appartiene qualcosa. Chiediti: di chi è?'
  noun: "Hai scelto un nome. Cerca l'aggettivo che dice di chi è qualcosa."
  quality: Questo aggettivo dice com'è qualcosa. Il possessivo invece dice di chi è.
  agree: "Il possessivo concorda con il nome che accompagna. Di' il nome con il suo articolo."
  gender: 'Guarda il nome che va con il possessivo: è maschile o femminile?'
  number: 'Guarda il nome che va con il possessivo: è singolare o plurale?'
  person: 'Guarda chi possiede: è chi parla, chi ascolta o qualcun altro?'
  owners: 'Conta chi possiede: è una persona sola o sono più persone?'
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-possessive
      prompt: Il mio gatto dorme.
      options: [Il, mio, gatto, dorme]
      answer: mio
      hint: whose
      wrongHints: { gatto: noun }
      explanation: '«Mio» dice di chi è il gatto: è un aggettivo possessivo.'
    - id: 102
      type: tapWord
      instruction: tap-possessive
      prompt: La tua bici è rossa.
      options: [La, tua, bici, è, rossa]
      answer: tua
      hint: whose
      wrongHints: { bici: noun, rossa: quality }
      explanation: "«Tua» dice di chi è la bici. «Rossa» dice com'è."
    - id: 103
      type: tapWord
      instruction: tap-possessive
      prompt: Amir cerca il suo cappello.
      options: [Amir, cerca, il, suo, cappello]
      answer: suo
      hint: whose
      wrongHints: { Amir: noun, cappello: noun }
      explanation: '«Suo» dice di chi è il cappello: è di Amir.'
    - id: 104
      type: tapWord
      instruction: tap-possessive
      prompt: Mia sorella suona il flauto.
      options: [Mia, sorella, suona, il, flauto]
      answer: Mia
      hint: whose
      wrongHints: { sorella: noun, flauto: noun }
      explanation: '«Mia» dice di chi è la sorella: è un aggettivo possessivo.'
    - id: 105
      type: tapWord
      instruction: tap-possessive
      prompt: Ecco il tuo quaderno nuovo.
      options: [Ecco, il, tuo, quaderno, nuovo]
      answer: tuo
      hint: whose
      wrongHints: { quaderno: noun, nuovo: quality }
      explanation: "«Tuo» dice di chi è il quaderno. «Nuovo» dice com'è."
    - id: 106
      type: tapWord
      instruction: tap-possessive
      prompt: Elena annaffia la sua pianta.
      options: [Elena, annaffia, la, sua, pianta]
      answer: sua
      hint: whose
      wrongHints: { Elena: noun, pianta: noun }
      explanation: '«Sua» dice di chi è la pianta: è di Elena.'
    - id: 107
      type: tapWord
      instruction: tap-possessive
      prompt: I miei calzini sono gialli.
      options: [I, miei, calzini, sono, gialli]
      answer: miei
      hint: whose
      wrongHints: { calzini: noun, gialli: quality }
      explanation: '«Miei» dice di chi sono i calzini. «Gialli» dice come sono.'
    - id: 108
      type: tapWord
      instruction: tap-possessive
      prompt: Mi presti le tue forbici?
      options: [Mi, presti, le, tue, forbici]
      answer: tue
      hint: whose
      wrongHints: { forbici: noun }
      explanation: '«Tue» dice di chi sono le forbici: è un aggettivo possessivo.'
    - id: 109
      type: choice
      instruction: choose-word
      prompt: '«Il suo piccolo cane». Quale parola dice di chi è?'
      options: [suo, piccolo, cane]
      answer: suo
      hint: whose
      wrongHints: { piccolo: quality, cane: noun }
      explanation: "«Suo» dice di chi è il cane. «Piccolo» dice com'è."
    - id: 110
      type: choice
      instruction: choose-word
      prompt: "«La mia sciarpa blu». Qual è l'aggettivo possessivo?"
      options: [sciarpa, mia, blu]
      answer: mia
      hint: whose
      wrongHints: { blu: quality, sciarpa: noun }
      explanation: "«Mia» dice di chi è la sciarpa. «Blu» dice com'è."
    - id: 111
      type: sort
      instruction: sort-words
      prompt: Dice di chi è o com'è?
      groups: [Di chi è, Com'è]
      options: [tua, alto, mio, verde]
      answer: [mio, tua]
      hint: whose
      explanation: "«Mio» e «tua» dicono di chi è qualcosa. «Alto» e «verde» dicono com'è."
    - id: 112
      type: sort
      instruction: sort-words
      prompt: Quali aggettivi sono possessivi?
      groups: [Possessivi, Qualificativi]
      options: [dolce, suo, mia, tuo]
      answer: [suo, mia, tuo]
      hint: whose
      explanation: '«Suo», «mia» e «tuo» sono possessivi. «Dolce» dice una qualità.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-possessive
      prompt: Le ___ scarpe sono bagnate.
      options: [mia, miei, mie]
      answer: mie
      hint: agree
      wrongHints: { miei: gender, mia: number }
      explanation: 'Le mie scarpe: «scarpe» è femminile plurale, come «mie».'
    - id: 202
      type: gapDrag
      instruction: gap-possessive
      prompt: Dove sono i ___ occhiali?
      options: [tuoi, tuo, tue]
      answer: tuoi
      hint: agree
      wrongHints: { tue: gender, tuo: number }
      explanation: 'I tuoi occhiali: «occhiali» è maschile plurale, come «tuoi».'
    - id: 203
      type: gapDrag
      instruction: gap-possessive
      prompt: Paolo riordina la ___ camera.
      options: [sua, sue, suo]
      answer: sua
      hint: agree
      wrongHints: { suo: gender, sue: number }
      explanation: 'La sua camera: «sua» concorda con «camera», non con «Paolo».'
    - id: 204
      type: gapDrag
      instruction: gap-possessive
      prompt: Anna gonfia il ___ pallone.
      options: [sua, suoi, suo]
      answer: suo
      hint: agree
      wrongHints: { sua: gender, suoi: number }
      explanation: 'Il suo pallone: «suo» concorda con «pallone», non con «Anna».'
    - id: 205
      type: gapDrag
      instruction: gap-possessive
      prompt: La ___ scuola ha un orto.
      options: [nostra, nostre, nostro]
      answer: nostra
      hint: agree
      wrongHints: { nostro: gender, nostre: number }
      explanation: 'La nostra scuola: «scuola» è femminile singolare, come «nostra».'
    - id: 206
      type: gapDrag
      instruction: gap-possessive
      prompt: Appendete qui i ___ disegni.
      options: [vostro, vostre, vostri]
      answer: vostri
      hint: agree
      wrongHints: { vostre: gender, vostro: number }
      explanation: 'I vostri disegni: «disegni» è maschile plurale, come «vostri».'
    - id: 207
      type: gapDrag
      instruction: gap-possessive
      prompt: Oggi arrivano i ___ zii.
      options: [mio, miei, mie]
      answer: miei
      hint: agree
      wrongHints: { mie: gender, mio: number }
      explanation: 'I miei zii: «zii» è maschile plurale, come «miei».'
    - id: 208
      type: gapDrag
      instruction: gap-possessive
      prompt: Karim tempera le ___ matite.
      options: [suoi, sue, sua]
      answer: sue
      hint: agree
      wrongHints: { suoi: gender, sua: number }
      explanation: 'Le sue matite: «sue» concorda con «matite», che è femminile plurale.'
    - id: 209
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «nostre»?
      options: [borsa, valigie, zaini]
      answer: valigie
      hint: agree
      wrongHints: { zaini: gender, borsa: number }
      explanation: 'Le nostre valigie: le due parole sono femminili plurali.'
    - id: 210
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «tuo»?
      options: [giacca, ombrello, stivali]
      answer: ombrello
      hint: agree
      wrongHints: { giacca: gender, stivali: number }
      explanation: 'Il tuo ombrello: le due parole sono maschili singolari.'
    - id: 211
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «suoi»?
      options: [guanti, calze, berretto]
      answer: guanti
      hint: agree
      wrongHints: { calze: gender, berretto: number }
      explanation: 'I suoi guanti: le due parole sono maschili plurali.'
    - id: 212
      type: choice
      instruction: choose-word
      prompt: Quale nome può stare dopo «vostra»?
      options: [casa, finestre, giardino]
      answer: casa
      hint: agree
      wrongHints: { giardino: gender, finestre: number }
      explanation: 'La vostra casa: le due parole sono femminili singolari.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-possessive
      prompt: Ada e Leo hanno un cane. È il ___ cane.
      options: [vostro, loro, suo]
      answer: loro
      hint: whose
      wrongHints: { suo: owners, vostro: person }
      explanation: 'Il cane è di Ada e Leo, cioè di due persone: è il loro cane.'
    - id: 302
      type: gapDrag
      instruction: gap-possessive
      prompt: Noi abbiamo una tenda. È la ___ tenda.
      options: [vostra, nostra, mia]
      answer: nostra
      hint: whose
      wrongHints: { mia: owners, vostra: person }
      explanation: 'La tenda appartiene a noi: è la nostra tenda.'
    - id: 303
      type: gapDrag
      instruction: gap-possessive
      prompt: Voi avete un orto. È il ___ orto.
      options: [nostro, tuo, vostro]
      answer: vostro
      hint: whose
      wrongHints: { tuo: owners, nostro: person }
      explanation: "L'orto appartiene a voi: è il vostro orto."
    - id: 304
      type: gapDrag
      instruction: gap-possessive
      prompt: Sofia ha due criceti. Sono i ___ criceti.
      options: [loro, tuoi, suoi]
      answer: suoi
      hint: whose
      wrongHints: { loro: owners, tuoi: person }
      explanation: 'I criceti sono due, ma sono di una persona sola, Sofia: sono i suoi criceti.'
    - id: 305
      type: gapDrag
      instruction: gap-possessive
      prompt: I nonni hanno una barca. È la ___ barca.
      options: [sua, loro, nostra]
      answer: loro
      hint: whose
      wrongHints: { sua: owners, nostra: person }
      explanation: 'La barca è dei nonni, cioè di più persone: è la loro barca.'
    - id: 306
      type: gapDrag
      instruction: gap-possessive
      prompt: Tu hai tre biglie. Sono le ___ biglie.
      options: [vostre, sue, tue]
      answer: tue
      hint: whose
      wrongHints: { vostre: owners, sue: person }
      explanation: 'Le biglie appartengono a te: sono le tue biglie.'
    - id: 307
      type: gapDrag
      instruction: gap-possessive
      prompt: Io ho i pattini. Sono i ___ pattini.
      options: [suoi, miei, nostri]
      answer: miei
      hint: whose
      wrongHints: { nostri: owners, suoi: person }
      explanation: 'I pattini appartengono a me: sono i miei pattini.'
    - id: 308
      type: gapDrag
      instruction: gap-possessive
      prompt: Le zie hanno un gatto. È il ___ gatto.
      options: [suo, loro, vostro]
      answer: loro
      hint: whose
      wrongHints: { suo: owners, vostro: person }
      explanation: 'Il gatto è delle zie, cioè di più persone: è il loro gatto.'
    - id: 309
      type: choice
      instruction: choose-answer
      prompt: I libri appartengono a Luca. Come puoi dire?
      options: [i suoi libri, i loro libri, i miei libri]
      answer: i suoi libri
      hint: whose
      wrongHints: { i loro libri: owners, i miei libri: person }
      explanation: 'Luca è una persona sola: i libri di Luca sono i suoi libri.'
    - id: 310
      type: choice
      instruction: choose-answer
      prompt: La palla appartiene a me e a Irene. Come dico?
      options: [la loro palla, la vostra palla, la nostra palla]
      answer: la nostra palla
      hint: whose
      wrongHints: { la vostra palla: person, la loro palla: person }
      explanation: 'Io e Irene siamo «noi»: è la nostra palla.'
    - id: 311
      type: gapDrag
      instruction: gap-possessive
      prompt: Tu e Samir avete un gioco. È il ___ gioco.
      options: [suo, nostro, vostro]
      answer: vostro
      hint: whose
      wrongHints: { nostro: person, suo: owners }
      explanation: 'Tu e Samir siete «voi»: è il vostro gioco.'
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: Le felpe sono di Mei e Nina. Come puoi dire?
      options: [le sue felpe, le loro felpe, le tue felpe]
      answer: le loro felpe
      hint: whose
      wrongHints: { le sue felpe: owners, le tue felpe: person }
      explanation: 'Mei e Nina sono due persone: sono le loro felpe.'
