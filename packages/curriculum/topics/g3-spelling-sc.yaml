title: SC, CE e CIE
order: 11
picture: fish
restsOn: [g3-spelling, g1-plural]
rule: SC ha il suono dolce davanti a E e I, e duro davanti ad A, O, U. Con l'H diventa duro anche davanti a E e I. In CE, GE e SCE di solito la I non si scrive.
instructions:
  gap-spelling: Completa la parola.
  gap-two: Completa le due parole.
  build: Costruisci la parola con le sillabe giuste.
hints:
  sound: "Di' la parola. Senti un soffio lungo, come in «scena», o una S e poi un colpo duro?"
  plain: 'Confronta «sera», «cera» e «scena»: sono tre suoni diversi. Quale senti qui?'
  with-i: Davanti ad A, O, U il suono di SC è duro. Con una I in mezzo diventa dolce.
  with-h: Davanti a E e I il suono di SC è dolce. Con un'H in mezzo diventa duro.
  hear-s: "Ascolta bene: prima del colpo duro c'è anche il suono di «sole»?"
  plural: "Pensa al singolare. Se prima di CIA o GIA c'è una vocale, la I resta. Se no, cade."
  hard: Con l'H il suono diventa duro. In questa parola il suono è dolce o duro?
  silent-i: 'Metti la I solo se la parola viene da una di quelle da ricordare. Guarda lo schema.'
  stress: "Di' la parola lentamente. Verso la fine senti una I oppure no?"
  keeps-i: Le parole da ricordare e le loro famiglie tengono la I. Qui ne riconosci una?
  soft-or-hard: "Di' la parola lentamente. Senti il suono dolce di «sciame» o quello duro di «scala»?"
  sound-two: 'In quale parola senti un soffio lungo? In quale senti una S e poi un colpo duro?'
  try-pieces: 'Prova ogni pezzo e leggi le due parole. Suonano come nella frase che hai ascoltato?'
  silent-i-two: 'Ascolta come iniziano le due parole. Metti la I solo in una parola da ricordare.'
  s-or-sc: 'Confronta «sera» e «scena»: iniziano con due suoni diversi. Quale senti qui?'
  second-syllable: 'Ascolta la seconda sillaba della parola: inizia come «sera» o come «scena»?'
  word-ends: 'Ascolta la fine delle due parole. Il suono è dolce o duro? Senti la E o la I?'
lessons:
  1:
    schema:
      - picture: shushing-face
        term: 'Suono dolce: SCE, SCI'
        test: È un soffio lungo, come per chiedere silenzio?
        example: '<sce>na, <sci>roppo'
        say: 'Suono dolce: è un soffio lungo, come per chiedere silenzio. Scena, sciroppo.'
      - picture: ladder
        term: 'Suono duro: SCA, SCO, SCU'
        test: Dopo la S senti un colpo duro, come in «casa»?
        example: '<sca>la, di<sco>, <scu>ro'
      - picture: honeybee
        term: Dolce con A, O, U
        test: Senti il soffio prima di A, O, U? Aggiungi la I.
        example: '<scia>me, li<scio>'
    steps:
      - lapis: 'Dico «scala»: dopo la S sento un colpo duro. Scrivo SCA.'
        show: '<sca>la'
        picture: ladder
        aloud: Sca-la.
      - lapis: 'Dico «scena»: sento un soffio lungo. Con la E, SC è dolce.'
        show: "scala\n<sce>na"
        picture: performing-arts
        aloud: Sce-na.
      - lapis: In «sciame» il soffio è prima della A. Per farlo dolce aggiungo la I.
        show: "scala\nscena\n<scia>me"
        picture: honeybee x3
        aloud: Scia-me.
    practice:
      lapis: 'Ora prova tu. In «disco» senti un colpo duro: metti SCO.'
      type: gapDrag
      picture: optical-disk
      prompt: Ascolto un di___.
      say: Ascolto un disco.
      options: [scio, co, sco]
      answer: sco
      silentOptions: yes
      explanation: '«Disco» ha il suono duro: SCO. Davanti alla O basta SC.'
  2:
    schema:
      - picture: shushing-face
        term: 'Suono dolce: SCE, SCI'
        test: Senti un soffio lungo? Scrivi senza H.
        example: '<sce>na, <sci>mmia'
      - picture: hammer
        term: 'Suono duro: SCHE, SCHI'
        test: Senti un colpo duro prima di E o I? Metti l'H.
        example: '<sche>ma, ri<schi>o'
    steps:
      - lapis: 'Una vasca, due vasche: il colpo duro si sente ancora.'
        show: "una va<sca>\ndue va___"
        picture: bathtub
        silent: yes
      - lapis: Ma SC davanti alla E è un soffio, come in «scena». Non va bene.
        show: "<sce>na\ndue va___"
        picture: bathtub
        silent: yes
      - lapis: "Metto l'H tra la C e la E: così il suono resta duro."
        show: "una vasca\ndue va<sche>"
        picture: bathtub
        aloud: Va-sche.
    practice:
      lapis: 'Ora prova tu. In «scimmia» senti un soffio: metti SCI, senza H.'
      type: gapDrag
      picture: monkey
      prompt: Sul ramo salta una ___mmia.
      say: Sul ramo salta una scimmia.
      options: [sci, schi, si]
      answer: sci
      silentOptions: yes
      explanation: '«Scimmia» ha il suono dolce: SCI. Davanti alla I basta SC.'
  3:
    schema:
      - picture: candle
        term: CE, GE, SCE
        test: La I non si sente? Di solito non si scrive.
        example: '<ce>ra, <ge>nte, pe<sce>'
      - picture: magnifying-glass-tilted-left
        term: Plurale di CIA e GIA
        test: Prima c'è una vocale? La I resta. Una consonante? La I cade.
        example: s<o>cia, socie; to<r>cia, torce
      - picture: ear
        term: La I si sente
        test: La voce si appoggia sulla I? Scrivila sempre.
        example: bug<i>a, bug<i>e
      - picture: pushpin
        term: Parole da ricordare
        test: Hanno la I, anche dentro parole più lunghe.
        example: c<i>elo, sc<i>enza, ig<i>ene
    steps:
      - lapis: Nel plurale di «torcia» la I non si sente. Devo scriverla?
        show: "una tor<cia>\ndue tor___"
        picture: flashlight
        silent: yes
      - lapis: Guardo la lettera prima di CIA. È la R, una consonante.
        show: "una to<r>cia\ndue tor___"
        picture: flashlight
        silent: yes
      - lapis: Dopo una consonante la I cade. Dopo una vocale, invece, resta.
        show: "to<r>cia, tor<ce>\ns<o>cia, so<cie>"
        aloud: Torcia, torce. Socia, socie.
    practice:
      lapis: 'Ora prova tu. In «bugie» la voce si appoggia sulla I: metti GIE.'
      type: gapDrag
      picture: lying-face
      prompt: Pinocchio dice le bu___.
      say: Pinocchio dice le bugie.
      options: [ghe, ge, gie]
      answer: gie
      silentOptions: yes
      explanation: 'In «bugie» la voce si appoggia sulla I: si sente e si scrive.'
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-spelling
      picture: fish
      prompt: Il pe___ rosso nuota.
      say: Il pesce rosso nuota.
      options: [se, ce, sce]
      answer: sce
      silentOptions: yes
      hint: plain
      clue: Senti il suono di «noce» o quello di «fasce»?
      clueSay: Pe-sce. Senti il suono di noce o quello di fasce?
      clueMarks: [pe___]
      explanation: 'In «pesce» senti un soffio lungo, come in «fasce»: si scrive SCE.'
    - id: 102
      type: gapDrag
      instruction: gap-spelling
      picture: monkey
      prompt: La ___mmia mangia la banana.
      say: La scimmia mangia la banana.
      options: [ci, sci, si]
      answer: sci
      silentOptions: yes
      hint: plain
      clue: Senti il suono di «cima» o quello di «uscire»?
      clueSay: Scim-mia. Senti il suono di cima o quello di uscire?
      clueMarks: [___mmia]
      explanation: 'In «scimmia» senti un soffio lungo, come in «uscire»: si scrive SCI.'
    - id: 103
      type: gapDrag
      instruction: gap-spelling
      picture: person-swimming
      prompt: Nuoto in pi___na.
      say: Nuoto in piscina.
      options: [si, sci, ci]
      answer: sci
      silentOptions: yes
      hint: plain
      clue: Senti il suono di «uscire» o quello di «cucina»?
      clueSay: Pi-sci-na. Senti il suono di uscire o quello di cucina?
      clueMarks: [pi___na]
      explanation: 'In «piscina» senti un soffio lungo, come in «uscire»: si scrive SCI.'
    - id: 104
      type: gapDrag
      instruction: gap-spelling
      picture: elevator
      prompt: Salgo in a___nsore.
      say: Salgo in ascensore.
      options: [ce, se, sce]
      answer: sce
      silentOptions: yes
      hint: plain
      clue: Senti il suono di «scendere» o quello di «cento»?
      clueSay: A-scen-so-re. Senti il suono di scendere o quello di cento?
      clueMarks: [a___nsore]
      explanation: 'In «ascensore» senti un soffio lungo, come in «scendere»: si scrive SCE.'
    - id: 105
      type: gapDrag
      instruction: gap-spelling
      picture: playground-slide
      prompt: Gioco sullo ___volo.
      say: Gioco sullo scivolo.
      options: [ci, sci, si]
      answer: sci
      silentOptions: yes
      hint: plain
      clue: Senti il suono di «cibo» o quello di «cuscino»?
      clueSay: Sci-vo-lo. Senti il suono di cibo o quello di cuscino?
      clueMarks: [___volo]
      explanation: 'In «scivolo» senti un soffio lungo, come in «cuscino»: si scrive SCI.'
    - id: 106
      type: gapDrag
      instruction: gap-spelling
      picture: running-shoe
      prompt: Mi allaccio una ___rpa.
      say: Mi allaccio una scarpa.
      options: [ca, scia, sca]
      answer: sca
      silentOptions: yes
      hint: sound
      wrongHints: { scia: with-i, ca: hear-s }
      clue: Senti il suono di «sciame» o quello di «scala»?
      clueSay: Scar-pa. Senti il suono di sciame o quello di scala?
      clueMarks: [___rpa]
      explanation: '«Scarpa» ha il suono duro di «scala»: si scrive SCA, senza I.'
    - id: 107
      type: gapDrag
      instruction: gap-spelling
      picture: broom
      prompt: Pulisco con la ___pa.
      say: Pulisco con la scopa.
      options: [sco, co, scio]
      answer: sco
      silentOptions: yes
      hint: sound
      wrongHints: { scio: with-i, co: hear-s }
      clue: Senti il suono di «liscio» o quello di «disco»?
      clueSay: Sco-pa. Senti il suono di liscio o quello di disco?
      clueMarks: [___pa]
      explanation: '«Scopa» ha il suono duro di «disco»: si scrive SCO, senza I.'
    - id: 108
      type: gapDrag
      instruction: gap-spelling
      picture: fly
      prompt: La mo___ vola in cucina.
      say: La mosca vola in cucina.
      options: [scia, sca, ca]
      answer: sca
      silentOptions: yes
      hint: sound
      wrongHints: { scia: with-i, ca: hear-s }
      clue: Senti il suono di «tasca» o quello di «fascia»?
      clueSay: Mo-sca. Senti il suono di tasca o quello di fascia?
      clueMarks: [mo___]
      explanation: '«Mosca» ha il suono duro di «tasca»: si scrive SCA, senza I.'
    - id: 109
      type: gapDrag
      instruction: gap-spelling
      picture: shield
      prompt: Il cavaliere ha uno ___do.
      say: Il cavaliere ha uno scudo.
      options: [sciu, cu, scu]
      answer: scu
      silentOptions: yes
      hint: sound
      wrongHints: { sciu: with-i, cu: hear-s }
      clue: Senti il suono di «scuro» o quello di «asciutto»?
      clueSay: Scu-do. Senti il suono di scuro o quello di asciutto?
      clueMarks: [___do]
      explanation: '«Scudo» ha il suono duro di «scuro»: si scrive SCU, senza I.'
    - id: 110
      type: gapDrag
      instruction: gap-spelling
      picture: scarf
      prompt: 'Ho freddo: metto la ___rpa.'
      say: 'Ho freddo: metto la sciarpa.'
      options: [scia, sca, sa]
      answer: scia
      silentOptions: yes
      hint: sound
      wrongHints: { sca: with-i, sa: s-or-sc }
      clue: Senti il suono di «scatto» o quello di «sciame»?
      clueSay: Sciar-pa. Senti il suono di scatto o quello di sciame?
      clueMarks: [___rpa]
      explanation: '«Sciarpa» ha il suono dolce di «sciame». Davanti alla A serve la I: SCIA.'
    - id: 111
      type: gapDrag
      instruction: gap-spelling
      picture: snail
      prompt: La lumaca è nel suo gu___.
      say: La lumaca è nel suo guscio.
      options: [scio, sco, so]
      answer: scio
      silentOptions: yes
      hint: sound
      wrongHints: { sco: with-i, so: s-or-sc }
      clue: Senti il suono di «fresco» o quello di «liscio»?
      clueSay: Gu-scio. Senti il suono di fresco o quello di liscio?
      clueMarks: [gu___]
      explanation: '«Guscio» ha il suono dolce di «liscio». Davanti alla O serve la I: SCIO.'
    - id: 112
      type: gapDrag
      instruction: gap-spelling
      prompt: Mi a___go le mani.
      say: Mi asciugo le mani.
      options: [su, sciu, scu]
      answer: sciu
      silentOptions: yes
      hint: sound
      wrongHints: { scu: with-i, su: s-or-sc }
      clue: Senti il suono di «scusa» o quello di «sciupare»?
      clueSay: A-sciu-go. Senti il suono di scusa o quello di sciupare?
      clueMarks: [a___go]
      explanation: '«Asciugo» ha il suono dolce di «sciupare». Davanti alla U serve la I: SCIU.'
    - id: 113
      type: gapDrag
      instruction: gap-two
      prompt: Nel bo___ scorre un ru___llo.
      say: Nel bosco scorre un ruscello.
      options: [sce, sco, se, scio]
      answer: [sco, sce]
      silentOptions: yes
      hint: sound-two
      wrongHints: { scio: try-pieces, se: try-pieces }
      clue: In quale delle due parole senti il suono di «scena»?
      clueSay: Bo-sco. Ru-scel-lo. In quale senti il suono di scena?
      clueMarks: [bo___, ru___llo]
      explanation: '«Bosco» ha il suono duro: SCO. «Ruscello» ha il suono dolce: SCE.'
    - id: 114
      type: gapDrag
      instruction: gap-two
      prompt: La bi___ entra nella va___.
      say: La biscia entra nella vasca.
      options: [sca, sa, scia]
      answer: [scia, sca]
      silentOptions: yes
      hint: sound-two
      wrongHints: { sa: try-pieces }
      clue: In quale delle due parole senti il suono di «fascia»?
      clueSay: Bi-scia. Va-sca. In quale senti il suono di fascia?
      clueMarks: [bi___, va___]
      explanation: '«Biscia» ha il suono dolce: SCIA. «Vasca» ha il suono duro: SCA.'
    - id: 115
      type: gapDrag
      instruction: gap-two
      prompt: Metto il cu___no nella ___tola.
      say: Metto il cuscino nella scatola.
      options: [si, sca, sci, scia]
      answer: [sci, sca]
      silentOptions: yes
      hint: sound-two
      wrongHints: { si: try-pieces, scia: try-pieces }
      clue: In quale delle due parole senti il suono di «scala»?
      clueSay: Cu-sci-no. Sca-to-la. In quale senti il suono di scala?
      clueMarks: [cu___no, ___tola]
      explanation: '«Cuscino» ha il suono dolce: SCI. «Scatola» ha il suono duro: SCA.'
    - id: 116
      type: gapDrag
      instruction: gap-two
      picture: bicycle
      prompt: La___ il ca___ sulla bici.
      say: Lascio il casco sulla bici.
      options: [so, sco, scio]
      answer: [scio, sco]
      silentOptions: yes
      hint: sound-two
      wrongHints: { so: try-pieces }
      clue: In quale delle due parole senti il suono di «disco»?
      clueSay: La-scio. Ca-sco. In quale senti il suono di disco?
      clueMarks: [La___, ca___]
      explanation: '«Lascio» ha il suono dolce: SCIO. «Casco» ha il suono duro: SCO.'
    - id: 117
      type: gapDrag
      instruction: gap-two
      prompt: Il pulcino na___ e si na___nde.
      say: Il pulcino nasce e si nasconde.
      options: [se, scio, sco, sce]
      answer: [sce, sco]
      silentOptions: yes
      hint: sound-two
      wrongHints: { se: try-pieces, scio: try-pieces }
      clue: In quale delle due parole senti il suono di «fasce»?
      clueSay: Na-sce. Na-scon-de. In quale senti il suono di fasce?
      clueMarks: [na___, na___nde]
      explanation: '«Nasce» ha il suono dolce: SCE. «Nasconde» ha il suono duro: SCO.'
    - id: 118
      type: syllable
      instruction: build
      picture: chipmunk
      prompt: Lo ___ mangia le noci.
      say: Lo scoiattolo mangia le noci.
      options: [iat, lo, to, sco, scio]
      answer: [sco, iat, to, lo]
      silentOptions: yes
      hint: sound
      wrongHints: { scio: with-i }
      clue: Senti il suono di «scoglio» o quello di «sciogliere»?
      clueSay: Sco-iat-to-lo. Senti il suono di scoglio o quello di sciogliere?
      explanation: '«Scoiattolo» ha il suono duro di «scoglio»: si scrive SCO, senza I.'
    - id: 119
      type: syllable
      instruction: build
      prompt: Affetto il ___.
      say: Affetto il prosciutto.
      options: [scut, pro, to, sut, sciut]
      answer: [pro, sciut, to]
      silentOptions: yes
      hint: sound
      wrongHints: { scut: with-i, sut: s-or-sc }
      clue: Senti il suono di «asciutto» o quello di «scuro»?
      clueSay: Pro-sciut-to. Senti il suono di asciutto o quello di scuro?
      explanation: '«Prosciutto» ha il suono dolce di «asciutto». Davanti alla U serve la I: SCIU.'
    - id: 120
      type: syllable
      instruction: build
      picture: children-crossing
      prompt: Attraverso sulle ___.
      say: Attraverso sulle strisce.
      options: [se, sce, ce, stri]
      answer: [stri, sce]
      silentOptions: yes
      hint: plain
      clue: Senti il suono di «radice» o quello di «fasce»?
      clueSay: Stri-sce. Senti il suono di radice o quello di fasce?
      explanation: 'In «strisce» senti un soffio lungo, come in «fasce»: si scrive SCE.'
    - id: 121
      type: syllable
      instruction: build
      picture: cookie
      prompt: Mangio un ___.
      say: Mangio un biscotto.
      options: [to, scot, cot, bi, sciot]
      answer: [bi, scot, to]
      silentOptions: yes
      hint: sound
      wrongHints: { sciot: with-i, cot: hear-s }
      clue: Senti il suono di «sciocco» o quello di «scotta»?
      clueSay: Bi-scot-to. Senti il suono di sciocco o quello di scotta?
      explanation: '«Biscotto» ha il suono duro di «scotta»: si scrive SCO, senza I.'
    - id: 122
      type: syllable
      instruction: build
      picture: door
      prompt: Seguo la freccia verso l'___.
      say: Seguo la freccia verso l'uscita.
      options: [ta, sci, u, ci, si]
      answer: [u, sci, ta]
      silentOptions: yes
      hint: plain
      clue: Senti il suono di «cucito» o quello di «cuscino»?
      clueSay: U-sci-ta. Senti il suono di cucito o quello di cuscino?
      explanation: 'In «uscita» senti un soffio lungo, come in «cuscino»: si scrive SCI.'
    - id: 123
      type: syllable
      instruction: build
      picture: axe
      prompt: Taglio la legna con l'___.
      say: Taglio la legna con l'ascia.
      options: [scia, sca, a, sa]
      answer: [a, scia]
      silentOptions: yes
      hint: sound
      wrongHints: { sca: with-i, sa: s-or-sc }
      clue: Senti il suono di «fascia» o quello di «tasca»?
      clueSay: A-scia. Senti il suono di fascia o quello di tasca?
      explanation: '«Ascia» ha il suono dolce di «fascia». Davanti alla A serve la I: SCIA.'
    - id: 124
      type: syllable
      instruction: build
      picture: school
      prompt: Vado a ___ con lo zaino.
      say: Vado a scuola con lo zaino.
      options: [la, scuo, cuo, sciuo]
      answer: [scuo, la]
      silentOptions: yes
      hint: sound
      wrongHints: { sciuo: with-i, cuo: hear-s }
      clue: Senti il suono di «scusa» o quello di «asciutto»?
      clueSay: Scuo-la. Senti il suono di scusa o quello di asciutto?
      explanation: '«Scuola» ha il suono duro di «scusa»: si scrive SCU, senza I.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-spelling
      picture: performing-arts
      prompt: A carnevale ho una ma___ra.
      say: A carnevale ho una maschera.
      options: [sce, che, sche]
      answer: sche
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sce: with-h, che: hear-s }
      clue: Senti il suono di «scena» o quello di «schema»?
      clueSay: Ma-sche-ra. Senti il suono di scena o quello di schema?
      clueMarks: [ma___ra]
      explanation: "«Maschera» ha il suono duro di «schema». Davanti alla E serve l'H: SCHE."
    - id: 202
      type: gapDrag
      instruction: gap-spelling
      picture: bubbles
      prompt: Il sapone fa la ___uma.
      say: Il sapone fa la schiuma.
      options: [chi, sci, schi]
      answer: schi
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sci: with-h, chi: hear-s }
      clue: Senti il suono di «sciupa» o quello di «schiaccia»?
      clueSay: Schiu-ma. Senti il suono di sciupa o quello di schiaccia?
      clueMarks: [___uma]
      explanation: "«Schiuma» ha il suono duro di «schiaccia». Davanti alla I serve l'H: SCHI."
    - id: 203
      type: gapDrag
      instruction: gap-spelling
      prompt: L'arbitro ha un fi___etto.
      say: L'arbitro ha un fischietto.
      options: [schi, chi, sci]
      answer: schi
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sci: with-h, chi: hear-s }
      clue: Senti il suono di «rischio» o quello di «liscio»?
      clueSay: Fi-schiet-to. Senti il suono di rischio o quello di liscio?
      clueMarks: [fi___etto]
      explanation: "«Fischietto» ha il suono duro di «rischio». Davanti alla I serve l'H: SCHI."
    - id: 204
      type: gapDrag
      instruction: gap-spelling
      picture: television
      prompt: Guardo un film sullo ___rmo.
      say: Guardo un film sullo schermo.
      options: [sce, che, sche]
      answer: sche
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sce: with-h, che: hear-s }
      clue: Senti il suono di «schema» o quello di «scelta»?
      clueSay: Scher-mo. Senti il suono di schema o quello di scelta?
      clueMarks: [___rmo]
      explanation: "«Schermo» ha il suono duro di «schema». Davanti alla E serve l'H: SCHE."
    - id: 205
      type: gapDrag
      instruction: gap-spelling
      picture: backpack
      prompt: Porto lo zaino sulla ___ena.
      say: Porto lo zaino sulla schiena.
      options: [schi, sci, chi]
      answer: schi
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sci: with-h, chi: hear-s }
      clue: Senti il suono di «scena» o quello di «rischio»?
      clueSay: Schie-na. Senti il suono di scena o quello di rischio?
      clueMarks: [___ena]
      explanation: "«Schiena» ha il suono duro di «rischio». Davanti alla I serve l'H: SCHI."
    - id: 206
      type: gapDrag
      instruction: gap-spelling
      picture: coat
      prompt: Ho le mani nelle ta___.
      say: Ho le mani nelle tasche.
      options: [sche, sce, che]
      answer: sche
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sce: with-h, che: hear-s }
      clue: Senti il suono di «fasce» o quello di «vasche»?
      clueSay: Ta-sche. Senti il suono di fasce o quello di vasche?
      clueMarks: [ta___]
      explanation: "«Tasche» ha il suono duro di «vasche». Davanti alla E serve l'H: SCHE."
    - id: 207
      type: gapDrag
      instruction: gap-spelling
      picture: deer
      prompt: Nei bo___ vive il cervo.
      say: Nei boschi vive il cervo.
      options: [sci, chi, schi]
      answer: schi
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sci: with-h, chi: hear-s }
      clue: Senti il suono di «lisci» o quello di «freschi»?
      clueSay: Bo-schi. Senti il suono di lisci o quello di freschi?
      clueMarks: [bo___]
      explanation: "«Boschi» ha il suono duro di «freschi». Davanti alla I serve l'H: SCHI."
    - id: 208
      type: gapDrag
      instruction: gap-spelling
      prompt: Ti faccio uno ___rzo.
      say: Ti faccio uno scherzo.
      options: [che, sce, sche]
      answer: sche
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sce: with-h, che: hear-s }
      clue: Senti il suono di «schema» o quello di «sceriffo»?
      clueSay: Scher-zo. Senti il suono di schema o quello di sceriffo?
      clueMarks: [___rzo]
      explanation: "«Scherzo» ha il suono duro di «schema». Davanti alla E serve l'H: SCHE."
    - id: 209
      type: gapDrag
      instruction: gap-spelling
      picture: seedling
      prompt: La pianta cre___ in fretta.
      say: La pianta cresce in fretta.
      options: [sce, sche, se]
      answer: sce
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sche: with-h, se: s-or-sc }
      clue: Senti il suono di «esce» o quello di «pesche»?
      clueSay: Cre-sce. Senti il suono di esce o quello di pesche?
      clueMarks: [cre___]
      explanation: '«Cresce» ha il suono dolce di «esce»: si scrive SCE, senza H.'
    - id: 210
      type: gapDrag
      instruction: gap-spelling
      picture: train
      prompt: Il treno è u___to dalla galleria.
      say: Il treno è uscito dalla galleria.
      options: [si, schi, sci]
      answer: sci
      silentOptions: yes
      hint: sound
      wrongHints: { schi: with-h, si: s-or-sc }
      clue: Senti il suono di «rischi» o quello di «cuscino»?
      clueSay: U-sci-to. Senti il suono di rischi o quello di cuscino?
      clueMarks: [u___to]
      explanation: '«Uscito» ha il suono dolce di «cuscino»: si scrive SCI, senza H.'
    - id: 211
      type: gapDrag
      instruction: gap-spelling
      picture: crown
      prompt: Il re tiene lo ___ttro.
      say: Il re tiene lo scettro.
      options: [sce, sche, se]
      answer: sce
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sche: with-h, se: s-or-sc }
      clue: Senti il suono di «schema» o quello di «scena»?
      clueSay: Scet-tro. Senti il suono di schema o quello di scena?
      clueMarks: [___ttro]
      explanation: '«Scettro» ha il suono dolce di «scena»: si scrive SCE, senza H.'
    - id: 212
      type: gapDrag
      instruction: gap-spelling
      picture: spoon
      prompt: Per la tosse bevo lo ___roppo.
      say: Per la tosse bevo lo sciroppo.
      options: [schi, si, sci]
      answer: sci
      silentOptions: yes
      hint: sound
      wrongHints: { schi: with-h, si: s-or-sc }
      clue: Senti il suono di «schizzo» o quello di «scivolo»?
      clueSay: Sci-rop-po. Senti il suono di schizzo o quello di scivolo?
      clueMarks: [___roppo]
      explanation: '«Sciroppo» ha il suono dolce di «scivolo»: si scrive SCI, senza H.'
    - id: 213
      type: gapDrag
      instruction: gap-two
      picture: fish
      prompt: I pe___ hanno le li___.
      say: I pesci hanno le lische.
      options: [sci, sce, schi, sche]
      answer: [sci, sche]
      silentOptions: yes
      hint: sound-two
      wrongHints: { schi: word-ends, sce: word-ends }
      clue: In quale delle due parole senti il suono di «vasche»?
      clueSay: Pe-sci. Li-sche. In quale senti il suono di vasche?
      clueMarks: [pe___, li___]
      explanation: '«Pesci» ha il suono dolce: SCI. «Lische» ha il suono duro: SCHE.'
    - id: 214
      type: gapDrag
      instruction: gap-two
      picture: peach
      prompt: Io ___lgo due pe___ mature.
      say: Io scelgo due pesche mature.
      options: [sche, sce, se]
      answer: [sce, sche]
      silentOptions: yes
      hint: sound-two
      wrongHints: { se: try-pieces }
      clue: In quale delle due parole senti il suono di «sceriffo»?
      clueSay: Scel-go. Pe-sche. In quale senti il suono di sceriffo?
      clueMarks: [___lgo, pe___]
      explanation: '«Scelgo» ha il suono dolce: SCE. «Pesche» ha il suono duro: SCHE.'
    - id: 215
      type: gapDrag
      instruction: gap-two
      prompt: Ada e___ con due ca___.
      say: Ada esce con due caschi.
      options: [sche, sce, sci, schi]
      answer: [sce, schi]
      silentOptions: yes
      hint: sound-two
      wrongHints: { sche: word-ends, sci: word-ends }
      clue: In quale delle due parole senti il suono di «rischi»?
      clueSay: E-sce. Ca-schi. In quale senti il suono di rischi?
      clueMarks: [e___, ca___]
      explanation: '«Esce» ha il suono dolce: SCE. «Caschi» ha il suono duro: SCHI.'
    - id: 216
      type: gapDrag
      instruction: gap-two
      prompt: I di___ sono sui cu___ni.
      say: I dischi sono sui cuscini.
      options: [chi, sci, schi]
      answer: [schi, sci]
      silentOptions: yes
      hint: sound-two
      wrongHints: { chi: try-pieces }
      clue: In quale delle due parole senti il suono di «scimmia»?
      clueSay: Di-schi. Cu-sci-ni. In quale senti il suono di scimmia?
      clueMarks: [di___, cu___ni]
      explanation: '«Dischi» ha il suono duro: SCHI. «Cuscini» ha il suono dolce: SCI.'
    - id: 217
      type: gapDrag
      instruction: gap-two
      picture: fly
      prompt: Le mo___ ___ndono sul miele.
      say: Le mosche scendono sul miele.
      options: [sche, che, sce]
      answer: [sche, sce]
      silentOptions: yes
      hint: sound-two
      wrongHints: { che: try-pieces }
      clue: In quale delle due parole senti il suono di «schema»?
      clueSay: Mo-sche. Scen-do-no. In quale senti il suono di schema?
      clueMarks: [mo___, ___ndono]
      explanation: '«Mosche» ha il suono duro: SCHE. «Scendono» ha il suono dolce: SCE.'
    - id: 218
      type: syllable
      instruction: build
      picture: t-rex
      prompt: Al museo vedo uno ___.
      say: Al museo vedo uno scheletro.
      options: [le, che, sche, tro, sce]
      answer: [sche, le, tro]
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sce: with-h, che: hear-s }
      clue: Senti il suono di «schema» o quello di «scendere»?
      clueSay: Sche-le-tro. Senti il suono di schema o quello di scendere?
      explanation: "«Scheletro» ha il suono duro di «schema». Davanti alla E serve l'H: SCHE."
    - id: 219
      type: syllable
      instruction: build
      picture: rock
      prompt: Sulla roccia cresce il ___.
      say: Sulla roccia cresce il muschio.
      options: [scio, schio, chio, mu]
      answer: [mu, schio]
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { scio: with-h, chio: hear-s }
      clue: Senti il suono di «rischio» o quello di «guscio»?
      clueSay: Mu-schio. Senti il suono di rischio o quello di guscio?
      explanation: "«Muschio» ha il suono duro di «rischio». Davanti alla I serve l'H: SCHI."
    - id: 220
      type: syllable
      instruction: build
      picture: rooster
      prompt: Il gallo è il ___ della gallina.
      say: Il gallo è il maschio della gallina.
      options: [chio, ma, schio, scio]
      answer: [ma, schio]
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { scio: with-h, chio: hear-s }
      clue: Senti il suono di «lascio» o quello di «fischio»?
      clueSay: Ma-schio. Senti il suono di lascio o quello di fischio?
      explanation: "«Maschio» ha il suono duro di «fischio». Davanti alla I serve l'H: SCHI."
    - id: 221
      type: syllable
      instruction: build
      picture: bicycle
      prompt: La bici corre in ___.
      say: La bici corre in discesa.
      options: [sce, di, sa, sche, se]
      answer: [di, sce, sa]
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sche: with-h, se: second-syllable }
      clue: Senti il suono di «vasche» o quello di «scelta»?
      clueSay: Di-sce-sa. Senti il suono di vasche o quello di scelta?
      explanation: '«Discesa» ha il suono dolce di «scelta»: si scrive SCE, senza H.'
    - id: 222
      type: syllable
      instruction: build
      picture: clipboard
      prompt: Compilo una ___ di grammatica.
      say: Compilo una scheda di grammatica.
      options: [da, sche, che, sce]
      answer: [sche, da]
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sce: with-h, che: hear-s }
      clue: Senti il suono di «scena» o quello di «schermo»?
      clueSay: Sche-da. Senti il suono di scena o quello di schermo?
      explanation: "«Scheda» ha il suono duro di «schermo». Davanti alla E serve l'H: SCHE."
    - id: 223
      type: syllable
      instruction: build
      picture: fire
      prompt: Dal fuoco vola una ___.
      say: Dal fuoco vola una scintilla.
      options: [til, scin, la, schin, sin]
      answer: [scin, til, la]
      silentOptions: yes
      hint: sound
      wrongHints: { schin: with-h, sin: s-or-sc }
      clue: Senti il suono di «scimmia» o quello di «schizzo»?
      clueSay: Scin-til-la. Senti il suono di scimmia o quello di schizzo?
      explanation: '«Scintilla» ha il suono dolce di «scimmia»: si scrive SCI, senza H.'
    - id: 224
      type: syllable
      instruction: build
      picture: egg
      prompt: Le uova sono ___.
      say: Le uova sono fresche.
      options: [fre, che, sche, sce]
      answer: [fre, sche]
      silentOptions: yes
      hint: soft-or-hard
      wrongHints: { sce: with-h, che: hear-s }
      clue: Senti il suono di «mosche» o quello di «pesce»?
      clueSay: Fre-sche. Senti il suono di mosche o quello di pesce?
      explanation: "«Fresche» ha il suono duro di «mosche». Davanti alla E serve l'H: SCHE."
  3:
    - id: 301
      type: gapDrag
      instruction: gap-spelling
      picture: tangerine x2
      prompt: Spremo due aran___.
      say: Spremo due arance.
      options: [ce, cie, che]
      answer: ce
      silentOptions: yes
      hint: plural
      wrongHints: { che: hard }
      clue: Al singolare è «arancia». Che cosa c'è prima di CIA?
      clueSay: A-ran-ce. Al singolare è arancia. Prima di «cia» c'è una vocale o una consonante?
      clueMarks: [aran___]
      explanation: "In «arancia» prima di CIA c'è una consonante: in «arance» la I cade."
    - id: 302
      type: gapDrag
      instruction: gap-spelling
      picture: necktie
      prompt: Il papà stira le cami___.
      say: Il papà stira le camicie.
      options: [ce, che, cie]
      answer: cie
      silentOptions: yes
      hint: plural
      wrongHints: { che: hard }
      clue: Al singolare è «camicia». Che cosa c'è prima di CIA?
      clueSay: Ca-mi-cie. Al singolare è camicia. Prima di «cia» c'è una vocale o una consonante?
      clueMarks: [cami___]
      explanation: "In «camicia» prima di CIA c'è una vocale: in «camicie» la I resta."
    - id: 303
      type: gapDrag
      instruction: gap-spelling
      picture: droplet x3
      prompt: Cadono le prime goc___.
      say: Cadono le prime gocce.
      options: [che, ce, cie]
      answer: ce
      silentOptions: yes
      hint: plural
      wrongHints: { che: hard }
      clue: Al singolare è «goccia». Che cosa c'è prima di CIA?
      clueSay: Goc-ce. Al singolare è goccia. Prima di «cia» c'è una vocale o una consonante?
      clueMarks: [goc___]
      explanation: "In «goccia» prima di CIA c'è una consonante: in «gocce» la I cade."
    - id: 304
      type: gapDrag
      instruction: gap-spelling
      picture: beach-with-umbrella
      prompt: D'estate le spiag___ sono piene.
      say: D'estate le spiagge sono piene.
      options: [gie, ge, ghe]
      answer: ge
      silentOptions: yes
      hint: plural
      wrongHints: { ghe: hard }
      clue: Al singolare è «spiaggia». Che cosa c'è prima di GIA?
      clueSay: Spiag-ge. Al singolare è spiaggia. Prima di «gia» c'è una vocale o una consonante?
      clueMarks: [spiag___]
      explanation: "In «spiaggia» prima di GIA c'è una consonante: in «spiagge» la I cade."
    - id: 305
      type: gapDrag
      instruction: gap-spelling
      picture: flexed-biceps
      prompt: Dopo il riposo ho tante ener___.
      say: Dopo il riposo ho tante energie.
      options: [ge, ghe, gie]
      answer: gie
      silentOptions: yes
      hint: stress
      wrongHints: { ghe: hard }
      clue: 'In «energia» la I suona come in «bugia» o come in «frangia»?'
      clueSay: 'Energie. In «energia» la I suona come in «bugia» o come in «frangia»?'
      clueMarks: [ener___]
      explanation: 'In «energie» la voce si appoggia sulla I: si sente e si scrive.'
    - id: 306
      type: gapDrag
      instruction: gap-spelling
      picture: zebra
      prompt: Le zebre hanno le stri___.
      say: Le zebre hanno le strisce.
      options: [sce, scie, sche]
      answer: sce
      silentOptions: yes
      hint: plural
      wrongHints: { sche: hard }
      clue: Al singolare è «striscia». Che cosa c'è prima di CIA?
      clueSay: Stri-sce. Al singolare è striscia. Prima di «cia» c'è una vocale o una consonante?
      clueMarks: [stri___]
      explanation: "In «striscia» prima di CIA c'è una consonante: in «strisce» la I cade."
    - id: 307
      type: gapDrag
      instruction: gap-spelling
      prompt: Nel viale fioriscono le aca___.
      say: Nel viale fioriscono le acacie.
      options: [ce, che, cie]
      answer: cie
      silentOptions: yes
      hint: plural
      wrongHints: { che: hard }
      clue: Al singolare è «acacia». Che cosa c'è prima di CIA?
      clueSay: A-ca-cie. Al singolare è acacia. Prima di «cia» c'è una vocale o una consonante?
      clueMarks: [aca___]
      explanation: "In «acacia» prima di CIA c'è una vocale: in «acacie» la I resta."
    - id: 308
      type: gapDrag
      instruction: gap-spelling
      picture: right-arrow x2
      prompt: Seguo le frec___ sul muro.
      say: Seguo le frecce sul muro.
      options: [che, cie, ce]
      answer: ce
      silentOptions: yes
      hint: plural
      wrongHints: { che: hard }
      clue: Al singolare è «freccia». Che cosa c'è prima di CIA?
      clueSay: Frec-ce. Al singolare è freccia. Prima di «cia» c'è una vocale o una consonante?
      clueMarks: [frec___]
      explanation: "In «freccia» prima di CIA c'è una consonante: in «frecce» la I cade."
    - id: 309
      type: gapDrag
      instruction: gap-spelling
      picture: magic-wand
      prompt: Il mago fa tante ma___.
      say: Il mago fa tante magie.
      options: [ge, gie, ghe]
      answer: gie
      silentOptions: yes
      hint: stress
      wrongHints: { ghe: hard }
      clue: 'In «magia» la I suona come in «frangia» o come in «bugia»?'
      clueSay: 'Magie. In «magia» la I suona come in «frangia» o come in «bugia»?'
      clueMarks: [ma___]
      explanation: 'In «magie» la voce si appoggia sulla I: si sente e si scrive.'
    - id: 310
      type: gapDrag
      instruction: gap-spelling
      prompt: In città ci sono due farma___.
      say: In città ci sono due farmacie.
      options: [ce, che, cie]
      answer: cie
      silentOptions: yes
      hint: stress
      wrongHints: { che: hard }
      clue: 'In «farmacia» la I suona come in «bugia» o come in «torcia»?'
      clueSay: 'Farmacie. In «farmacia» la I suona come in «bugia» o come in «torcia»?'
      clueMarks: [farma___]
      explanation: 'In «farmacie» la voce si appoggia sulla I: si sente e si scrive.'
    - id: 311
      type: gapDrag
      instruction: gap-spelling
      picture: cityscape
      prompt: Il gratta___lo è altissimo.
      say: Il grattacielo è altissimo.
      options: [cie, che, ce]
      answer: cie
      silentOptions: yes
      hint: silent-i
      wrongHints: { che: hard, ce: keeps-i }
      clue: È così alto che sembra grattare… che cosa?
      clueSay: Grat-ta-cie-lo. Quale parola da ricordare c'è dentro?
      clueMarks: [gratta___lo]
      explanation: Dentro «grattacielo» c'è «cielo», che si scrive con la I.
    - id: 312
      type: gapDrag
      instruction: gap-spelling
      prompt: La ___nziata usa il microscopio.
      say: La scienziata usa il microscopio.
      options: [sche, sce, scie]
      answer: scie
      silentOptions: yes
      hint: silent-i
      wrongHints: { sche: hard, sce: keeps-i }
      clue: Fa esperimenti. Da quale parola viene il suo nome?
      clueSay: Scien-zia-ta. Da quale parola viene? È una parola da ricordare?
      clueMarks: [___nziata]
      explanation: «Scienziata» viene da «scienza», che si scrive con la I.
    - id: 313
      type: gapDrag
      instruction: gap-spelling
      picture: roll-of-paper
      prompt: Compro la carta i___nica.
      say: Compro la carta igienica.
      options: [gie, ge, ghe]
      answer: gie
      silentOptions: yes
      hint: silent-i
      wrongHints: { ghe: hard, ge: keeps-i }
      clue: Serve per la pulizia. Da quale parola viene?
      clueSay: I-gie-ni-ca. Serve per la pulizia. Da quale parola viene?
      clueMarks: [i___nica]
      explanation: «Igienica» viene da «igiene», che si scrive con la I.
    - id: 314
      type: gapDrag
      instruction: gap-spelling
      picture: light-bulb
      prompt: Accendo la lu___.
      say: Accendo la luce.
      options: [che, ce, cie]
      answer: ce
      silentOptions: yes
      hint: silent-i
      wrongHints: { che: hard }
      clue: "Senti una I alla fine? Dentro c'è «cielo», «scienza» o «igiene»?"
      clueSay: "Lu-ce. Senti una I alla fine? Dentro c'è «cielo», «scienza» o «igiene»?"
      clueMarks: [lu___]
      explanation: '«Luce» non è tra le parole da ricordare e la I non si sente: CE.'
    - id: 315
      type: gapDrag
      instruction: gap-spelling
      picture: ice-cream
      prompt: Mangio un ___lato alla fragola.
      say: Mangio un gelato alla fragola.
      options: [ghe, ge, gie]
      answer: ge
      silentOptions: yes
      hint: silent-i
      wrongHints: { ghe: hard }
      clue: 'È un dolce freddo. Il suo nome viene da «gelo» o da «igiene»?'
      clueSay: 'Ge-la-to. È un dolce freddo. Il suo nome viene da «gelo» o da «igiene»?'
      clueMarks: [___lato]
      explanation: '«Gelato» non è tra le parole da ricordare e la I non si sente: GE.'
    - id: 316
      type: gapDrag
      instruction: gap-spelling
      picture: cat
      prompt: Il gatto ___nde dal tetto.
      say: Il gatto scende dal tetto.
      options: [sche, scie, sce]
      answer: sce
      silentOptions: yes
      hint: silent-i
      wrongHints: { sche: hard }
      clue: 'Vuol dire «va giù». È parente di «discesa» o di «scienza»?'
      clueSay: 'Scen-de. Vuol dire «va giù». È parente di «discesa» o di «scienza»?'
      clueMarks: [___nde]
      explanation: '«Scende» non viene da «scienza» e la I non si sente: SCE.'
    - id: 317
      type: gapDrag
      instruction: gap-two
      prompt: Le cami___ hanno le fran___.
      say: Le camicie hanno le frange.
      options: [gie, ge, cie, ce]
      answer: [cie, ge]
      silentOptions: yes
      hint: plural
      clue: "«Camicia», «frangia»: che cosa c'è prima di CIA e GIA?"
      clueSay: "Ca-mi-cie. Fran-ge. «Camicia», «frangia»: che cosa c'è prima di CIA e GIA?"
      clueMarks: [cami___, fran___]
      explanation: 'Dopo una vocale la I resta: «camicie». Dopo una consonante la I cade: «frange».'
    - id: 318
      type: gapDrag
      instruction: gap-two
      picture: rock x2
      prompt: Le roc___ sono li___.
      say: Le rocce sono lisce.
      options: [sce, scie, cie, ce]
      answer: [ce, sce]
      silentOptions: yes
      hint: plural
      wrongHints: { ce: try-pieces, sce: try-pieces }
      clue: "«Roccia», «liscia»: che cosa c'è prima di CIA?"
      clueSay: "Roc-ce. Li-sce. «Roccia», «liscia»: che cosa c'è prima di CIA?"
      clueMarks: [roc___, li___]
      explanation: "In «roccia» e «liscia» prima di CIA c'è una consonante: rocce e lisce perdono la I."
    - id: 319
      type: gapDrag
      instruction: gap-two
      prompt: A ___na parliamo di ___nze.
      say: A cena parliamo di scienze.
      options: [ce, sce, scie, cie]
      answer: [ce, scie]
      silentOptions: yes
      hint: silent-i-two
      wrongHints: { ce: try-pieces, scie: try-pieces }
      clue: 'La parola da ricordare è il nome del pasto o quello della materia?'
      clueSay: 'Ce-na. Scien-ze. La parola da ricordare è il nome del pasto o quello della materia?'
      clueMarks: [___na, ___nze]
      explanation: «Cena» segue la regola e non ha la I. «Scienze» è tra le parole da ricordare.
    - id: 320
      type: syllable
      instruction: build
      prompt: Ho le ___ rosse per il freddo.
      say: Ho le guance rosse per il freddo.
      options: [ce, guan, cie, che]
      answer: [guan, ce]
      silentOptions: yes
      hint: plural
      wrongHints: { che: hard }
      clue: Al singolare è «guancia». Che cosa c'è prima di CIA?
      clueSay: Guan-ce. Al singolare è guancia. Prima di «cia» c'è una vocale o una consonante?
      explanation: "In «guancia» prima di CIA c'è una consonante: in «guance» la I cade."
    - id: 321
      type: syllable
      instruction: build
      picture: cloud-with-rain
      prompt: In autunno arrivano le ___.
      say: In autunno arrivano le piogge.
      options: [piog, gie, ge, ghe]
      answer: [piog, ge]
      silentOptions: yes
      hint: plural
      wrongHints: { ghe: hard }
      clue: Al singolare è «pioggia». Che cosa c'è prima di GIA?
      clueSay: Piog-ge. Al singolare è pioggia. Prima di «gia» c'è una vocale o una consonante?
      explanation: "In «pioggia» prima di GIA c'è una consonante: in «piogge» la I cade."
    - id: 322
      type: syllable
      instruction: build
      picture: flying-saucer
      prompt: Leggo un libro di ___.
      say: Leggo un libro di fantascienza.
      options: [scien, ta, za, scen, fan]
      answer: [fan, ta, scien, za]
      silentOptions: yes
      hint: silent-i
      wrongHints: { scen: keeps-i }
      clue: Togli le prime due sillabe. Resta una parola da ricordare?
      clueSay: Fan-ta-scien-za. Togli le prime due sillabe. Resta una parola da ricordare?
      explanation: Dentro «fantascienza» c'è «scienza», che si scrive con la I.
    - id: 323
      type: syllable
      instruction: build
      picture: performing-arts
      prompt: Gli attori entrano in ___.
      say: Gli attori entrano in scena.
      options: [na, sce, scie, sche]
      answer: [sce, na]
      silentOptions: yes
      hint: silent-i
      wrongHints: { sche: hard }
      clue: 'È una parola del teatro. È parente di «scienza» o di «scenetta»?'
      clueSay: 'Sce-na. È una parola del teatro. È parente di «scienza» o di «scenetta»?'
      explanation: '«Scena» non è tra le parole da ricordare e la I non si sente: SCE.'
    - id: 324
      type: syllable
      instruction: build
      picture: red-apple
      prompt: Butto le ___ delle mele.
      say: Butto le bucce delle mele.
      options: [buc, cie, ce, che]
      answer: [buc, ce]
      silentOptions: yes
      hint: plural
      wrongHints: { che: hard }
      clue: Al singolare è «buccia». Che cosa c'è prima di CIA?
      clueSay: Buc-ce. Al singolare è buccia. Prima di «cia» c'è una vocale o una consonante?
      explanation: "In «buccia» prima di CIA c'è una consonante: in «bucce» la I cade."
