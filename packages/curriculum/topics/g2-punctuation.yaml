title: La punteggiatura
order: 11
picture: red-question-mark
rule: Il punto fermo chiude la frase, il punto interrogativo fa una domanda, il punto esclamativo mostra un'emozione. La virgola separa le parole di un elenco. I due punti annunciano l'elenco.
instructions:
  name-last-mark: Tocca il nome dell'ultimo segno.
  name-middle-mark: Quale segno c'è in mezzo alla frase?
  choose-mark: Tocca il segno giusto.
  gap-end: Chiudi la frase con il segno giusto.
  gap-reply: Chiudi la risposta con il segno giusto.
  gap-marks: Metti i segni giusti negli spazi.
  tap-before-comma: Tocca la parola che vuole la virgola dopo.
hints:
  look-at-shape: "Guarda bene il segno. Ha la codina? Se non ce l'ha, conta i puntini."
  what-it-does: 'La frase racconta qualcosa o fa una domanda?'
  full-stop: Il punto fermo è un puntino solo. Chiude una frase che racconta qualcosa.
  question-mark: Il punto interrogativo ha una curva sopra il puntino. Chiude una domanda.
  exclamation-mark: Il punto esclamativo ha una riga dritta sopra il puntino. Mostra un'emozione.
  comma: La virgola è un segno con la codina. Separa le parole, ma non chiude la frase.
  colon: I due punti sono uno sopra l'altro. Annunciano un elenco o una spiegazione.
  list: "Trova l'elenco. I due punti lo annunciano, la virgola separa le sue parole."
  list-inside: Trova le parole dell'elenco. Vanno separate, se tra loro non c'è già «e».
  list-start: Trova dove comincia l'elenco. Subito prima serve il segno che lo annuncia.
  list-begun: "I due punti stanno prima dell'elenco. Qui l'elenco è già cominciato."
  goes-on: 'Il punto fermo chiude la frase. Qui, dopo lo spazio, la frase continua.'
  list-later: "Qui l'elenco comincia dopo il verbo. La virgola va tra due parole dell'elenco."
  above-dot: 'Guarda sopra il puntino finale. La curva serve a chiedere, la riga a esclamare.'
  recall-list: "Pensa a un elenco scritto. Quale segno sta tra una parola e l'altra?"
  recall-question: 'Pensa a una domanda scritta. Cerca il segno che la chiude.'
  recall-statement: 'Quale segno chiude una frase che racconta qualcosa?'
  your-aim: "Vuoi chiedere, raccontare o mostrare gioia? Guarda l'ultimo segno di ogni frase."
  second-sentence: 'Leggi la seconda frase. Fa una domanda o racconta qualcosa?'
  each-sentence: 'Leggi una frase alla volta. È una domanda oppure no?'
  ask-or-feel: "La frase fa una domanda o mostra un'emozione?"
  ended: 'Guarda dopo lo spazio. La frase continua o è finita?'
  ask-or-not: "Vuoi fare una domanda oppure no? Guarda l'ultimo segno di ogni frase."
lessons:
  1:
    schema:
      - picture: stop-sign
        term: Punto fermo
        test: È un puntino solo? Chiude la frase.
        example: Ada legge<.>
      - picture: red-question-mark
        term: Punto interrogativo
        test: Ha una curva sopra il puntino? Fa una domanda.
        example: Chi legge<?>
      - picture: red-exclamation-mark
        term: Punto esclamativo
        test: Ha una riga dritta sopra il puntino? Mostra un'emozione.
        example: Che bello<!>
      - picture: memo
        term: Virgola e due punti
        test: La virgola ha la codina. I due punti sono uno sull'altro.
        example: 'Ecco la spesa: pane<,> olio e sale.'
    steps:
      - lapis: "Guardo l'ultimo segno. È un puntino solo: si chiama punto fermo."
        show: Piove<.>
        picture: cloud-with-rain
      - lapis: 'Sopra il puntino metto una curva. È il punto interrogativo: ora è una domanda.'
        show: Piove<?>
        picture: thinking-face
      - lapis: 'Sopra il puntino metto una riga dritta. È il punto esclamativo: che sorpresa!'
        show: Piove<!>
        picture: astonished-face
    practice:
      lapis: "Ora prova tu. Dopo «pane» c'è un segno con la codina: tocca «virgola»."
      type: choice
      prompt: Mangio pane, olio e pomodori.
      look: ['pane<,>']
      options: [due punti, virgola, punto fermo]
      answer: virgola
      explanation: "Dopo «pane» c'è la virgola: è il segno con la codina."
  2:
    schema:
      - picture: red-question-mark
        term: Punto interrogativo
        test: Chiede qualcosa e aspetta una risposta?
        example: Quando torni<?>
      - picture: stop-sign
        term: Punto fermo
        test: Racconta o risponde, e poi è finita?
        example: Torno stasera<.>
      - picture: red-exclamation-mark
        term: Punto esclamativo
        test: Mostra gioia, sorpresa o un'altra emozione?
        example: Che sorpresa<!>
    steps:
      - lapis: 'Manca il segno alla fine. Mi chiedo: questa frase aspetta una risposta?'
        show: Dove abiti___
        aloud: Dove abiti?
        picture: house
      - lapis: 'Sì, posso rispondere. Allora è una domanda: metto il punto interrogativo.'
        show: "Dove abiti<?>\nAbito qui___"
        picture: house
        silent: yes
      - lapis: La risposta non chiede niente ed è finita. Metto il punto fermo.
        show: "Dove abiti?\nAbito qui<.>"
        picture: house
    practice:
      lapis: 'Ora prova tu. Questa frase mostra gioia: metti il punto esclamativo.'
      type: gapDrag
      picture: rainbow
      prompt: Che meraviglia___
      say: Che meraviglia!
      options: ['?', '!', ',']
      answer: '!'
      explanation: '«Che meraviglia!» mostra gioia: vuole il punto esclamativo.'
  3:
    schema:
      - picture: loudspeaker
        term: Due punti
        test: Subito dopo comincia l'elenco annunciato?
        example: 'Ho tre animali: <cane, gatto e pesce>.'
      - picture: memo
        term: Virgola
        test: Sta in mezzo a due parole dell'elenco?
        example: Lavo piatti<,> tazze e pentole.
      - picture: link
        term: La parola «e»
        test: Unisce le ultime due parole. Lì la virgola non serve.
        example: Lavo piatti, tazze <e> pentole.
    steps:
      - lapis: "Prima trovo l'elenco: pane, riso e latte."
        show: 'Compro tre cose___

          <pane>___ <riso> e <latte>.'
        silent: yes
      - lapis: «Tre cose» annuncia l'elenco. Subito prima dell'elenco metto i due punti.
        show: 'Compro <tre cose>:

          pane___ riso e latte.'
        silent: yes
      - lapis: Tra «pane» e «riso» metto la virgola. Tra «riso» e «latte» c'è già «e».
        show: 'Compro tre cose:

          pane<,> riso e latte.'
    practice:
      lapis: "Ora prova tu. «Tigri» e «zebre» sono dentro l'elenco: metti la virgola."
      type: gapDrag
      prompt: Guardo tigri___ zebre e leoni.
      options: [':', ',', .]
      answer: ','
      explanation: La virgola separa «tigri» e «zebre», due parole dell'elenco.
levels:
  1:
    - id: 101
      type: choice
      instruction: name-last-mark
      picture: cat
      prompt: Il gatto dorme.
      say: Il gatto dorme.
      options: [due punti, virgola, punto fermo]
      answer: punto fermo
      hint: look-at-shape
      wrongHints: { virgola: comma, due punti: colon }
      clue: Dopo «dorme» c'è un puntino solo. Come si chiama?
      clueMarks: [dorme<.>]
      explanation: "Dopo «dorme» c'è il punto fermo: la frase è finita."
    - id: 102
      type: choice
      instruction: name-last-mark
      prompt: Dove vai?
      options: [punto fermo, punto esclamativo, punto interrogativo]
      answer: punto interrogativo
      hint: above-dot
      wrongHints: { punto esclamativo: exclamation-mark, punto fermo: full-stop }
      clue: Posso rispondere «A casa». Quale segno chiede qualcosa?
      clueMarks: [vai<?>]
      explanation: '«Dove vai?» è una domanda: finisce con il punto interrogativo.'
    - id: 103
      type: choice
      instruction: name-last-mark
      picture: birthday-cake
      prompt: Che bella torta!
      say: Che bella torta!
      options: [punto esclamativo, punto fermo, punto interrogativo]
      answer: punto esclamativo
      hint: above-dot
      wrongHints: { punto interrogativo: question-mark, punto fermo: full-stop }
      clue: Dopo «torta» c'è una riga dritta sopra il puntino.
      clueMarks: [torta<!>]
      explanation: '«Che bella torta!» mostra gioia: finisce con il punto esclamativo.'
    - id: 104
      type: choice
      instruction: choose-mark
      prompt: Qual è la virgola?
      options: [',', '.', '!']
      answer: ','
      silentOptions: yes
      hint: recall-list
      wrongHints: { '.': full-stop, '!': exclamation-mark }
      clue: '«Mele, pere e uva». Quale segno vedi subito dopo «mele»?'
      explanation: La virgola è il piccolo segno con la codina.
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: '«Chi bussa?» ha il punto interrogativo.'
      answer: Vero
      hint: above-dot
      wrongHints: { Falso: question-mark }
      clue: Dopo «bussa», sopra il puntino c'è una curva?
      clueMarks: [bussa<?>]
      explanation: '«Chi bussa?» è una domanda: finisce con il punto interrogativo.'
    - id: 106
      type: choice
      instruction: name-middle-mark
      prompt: Vedo rane, pesci e anatre.
      options: [virgola, due punti, punto fermo]
      answer: virgola
      hint: look-at-shape
      wrongHints: { due punti: colon, punto fermo: full-stop }
      clue: Dopo «rane» c'è un segno con la codina. Come si chiama?
      clueMarks: ['rane<,>']
      explanation: "Dopo «rane» c'è la virgola: separa le parole dell'elenco."
    - id: 107
      type: choice
      instruction: choose-mark
      prompt: Qual è il punto interrogativo?
      options: ['!', ':', '?']
      answer: '?'
      silentOptions: yes
      hint: recall-question
      wrongHints: { '!': exclamation-mark, ':': colon }
      clue: '«Dove vai?» è una domanda. Guarda il segno dopo «vai».'
      explanation: Il punto interrogativo ha una curva sopra il puntino.
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: '«Evviva!» ha il punto interrogativo.'
      answer: Falso
      hint: above-dot
      wrongHints: { Vero: question-mark }
      clue: Dopo «Evviva», sul puntino c'è una curva o una riga?
      clueMarks: [Evviva<!>]
      explanation: '«Evviva!» mostra gioia e finisce con il punto esclamativo.'
    - id: 109
      type: choice
      instruction: name-middle-mark
      prompt: 'Ho due cani: Lilli e Fido.'
      options: [punto fermo, virgola, due punti]
      answer: due punti
      hint: look-at-shape
      wrongHints: { virgola: comma, punto fermo: full-stop }
      clue: Dopo «cani» vedo un puntino sopra l'altro. Contali.
      clueMarks: ['cani:']
      explanation: 'Dopo «cani» ci sono i due punti: annunciano i nomi dei cani.'
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: '«Che freddo!» ha il punto esclamativo.'
      answer: Vero
      hint: above-dot
      wrongHints: { Falso: exclamation-mark }
      clue: Dopo «freddo», sul puntino c'è una curva o una riga?
      clueMarks: [freddo<!>]
      explanation: '«Che freddo!» finisce con una riga e un puntino: è il punto esclamativo.'
    - id: 111
      type: choice
      instruction: choose-mark
      prompt: Qual è il punto fermo?
      options: [',', '.', ':']
      answer: '.'
      silentOptions: yes
      hint: recall-statement
      wrongHints: { ',': comma, ':': colon }
      clue: '«Il gatto dorme.» Quale segno vedi subito dopo «dorme»?'
      explanation: Il punto fermo è un puntino solo e chiude la frase.
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: '«Come stai?» ha la virgola.'
      answer: Falso
      hint: comma
      clue: Guarda il segno dopo «stai». È basso, con la codina?
      clueMarks: [stai<?>]
      explanation: "In «Come stai?» nessun segno ha la codina. C'è solo il punto interrogativo."
  2:
    - id: 201
      type: gapDrag
      instruction: gap-end
      prompt: Come ti chiami___
      options: ['.', '?']
      answer: '?'
      hint: what-it-does
      wrongHints: { '.': full-stop }
      clue: Puoi rispondere «Mi chiamo Ada». Allora che frase è?
      clueMarks: [Come]
      explanation: '«Come ti chiami?» è una domanda: vuole il punto interrogativo.'
    - id: 202
      type: gapDrag
      instruction: gap-end
      prompt: Il sole scalda la sabbia___
      options: ['.', ',']
      answer: '.'
      hint: ended
      wrongHints: { ',': comma }
      clue: 'Dopo «sabbia» la frase è finita. Quale segno serve?'
      clueMarks: [<sabbia>___]
      explanation: 'La frase racconta una cosa ed è finita: dopo «sabbia» va il punto fermo.'
    - id: 203
      type: gapDrag
      instruction: gap-end
      picture: wrapped-gift
      prompt: Che bel regalo___
      say: Che bel regalo___
      options: ['!', ',', '?']
      answer: '!'
      hint: ask-or-feel
      wrongHints: { '?': question-mark, ',': comma }
      clue: Apro il regalo e salto di gioia. Sto chiedendo qualcosa?
      clueMarks: [Che bel]
      explanation: '«Che bel regalo!» mostra gioia: vuole il punto esclamativo.'
    - id: 204
      type: choice
      instruction: choose-sentence
      prompt: Vuoi sapere se Leo è qui.
      options: [Leo è qui!, Leo è qui., 'Leo è qui?']
      answer: Leo è qui?
      hint: your-aim
      wrongHints: { Leo è qui!: exclamation-mark, Leo è qui.: full-stop }
      clue: Ti serve una risposta. Quale frase la chiede?
      clueMarks: [Vuoi sapere]
      explanation: 'Per sapere una cosa fai una domanda: «Leo è qui?» ha il punto interrogativo.'
    - id: 205
      type: gapDrag
      instruction: gap-end
      prompt: Chi ha preso la gomma___
      options: ['.', ',', '?']
      answer: '?'
      hint: what-it-does
      wrongHints: { '.': full-stop, ',': comma }
      clue: Puoi rispondere «L'ho presa io». Allora che frase è?
      clueMarks: [Chi]
      explanation: '«Chi ha preso la gomma?» è una domanda: vuole il punto interrogativo.'
    - id: 206
      type: gapDrag
      instruction: gap-reply
      prompt: "Dove vai?\nVado al parco___"
      options: ['?', '.']
      answer: '.'
      hint: second-sentence
      wrongHints: { '?': question-mark }
      clue: 'Con «Vado al parco» dico dove vado. Chiedo qualcosa?'
      clueMarks: [<Vado al parco>___]
      explanation: '«Vado al parco» è la risposta, non una domanda: finisce con il punto fermo.'
    - id: 207
      type: choice
      instruction: choose-sentence
      prompt: Hai vinto e gridi di gioia.
      options: [Ho vinto!, 'Ho vinto?']
      answer: Ho vinto!
      hint: ask-or-not
      wrongHints: { 'Ho vinto?': question-mark }
      clue: Sai già di aver vinto. Lo chiedi o lo gridi?
      clueMarks: [gridi di gioia]
      explanation: '«Ho vinto!» mostra gioia: ha il punto esclamativo.'
    - id: 208
      type: gapDrag
      instruction: gap-end
      prompt: Quanti anni hai___
      options: ['?', '.', ':']
      answer: '?'
      hint: what-it-does
      wrongHints: { '.': full-stop, ':': colon }
      clue: Puoi rispondere «Ho sette anni». Allora che frase è?
      clueMarks: [Quanti]
      explanation: '«Quanti anni hai?» è una domanda: vuole il punto interrogativo.'
    - id: 209
      type: gapDrag
      instruction: gap-end
      prompt: Evviva, che bella notizia___
      options: ['?', '!']
      answer: '!'
      hint: ask-or-feel
      wrongHints: { '?': question-mark }
      clue: Chi dice «evviva» chiede qualcosa o è felice?
      clueMarks: [Evviva]
      explanation: '«Evviva, che bella notizia!» mostra gioia: vuole il punto esclamativo.'
    - id: 210
      type: choice
      instruction: choose-sentence
      prompt: Chiedi se la cena è pronta.
      options: ['La cena è pronta?', La cena è pronta.]
      answer: La cena è pronta?
      hint: ask-or-not
      wrongHints: { La cena è pronta.: full-stop }
      clue: Non sai se è pronta. Quale frase aspetta risposta?
      clueMarks: [Chiedi]
      explanation: 'Per chiedere serve il punto interrogativo: «La cena è pronta?»'
    - id: 211
      type: gapDrag
      instruction: gap-reply
      prompt: "Che cosa bevi?\nBevo il latte___"
      options: ['?', '.', ',']
      answer: '.'
      hint: second-sentence
      wrongHints: { '?': question-mark, ',': comma }
      clue: «Bevo il latte» è la risposta. Dopo ci sono altre parole?
      clueMarks: [<Bevo il latte>___]
      explanation: '«Bevo il latte» è la risposta e la frase è finita: serve il punto fermo.'
    - id: 212
      type: gapDrag
      instruction: gap-end
      picture: key
      prompt: Dove hai messo le chiavi___
      say: Dove hai messo le chiavi___
      options: ['.', '?']
      answer: '?'
      hint: what-it-does
      wrongHints: { '.': full-stop }
      clue: Puoi rispondere «Sul tavolo». Allora che frase è?
      clueMarks: [Dove]
      explanation: '«Dove hai messo le chiavi?» è una domanda: vuole il punto interrogativo.'
    - id: 213
      type: gapDrag
      instruction: gap-marks
      prompt: "Quando parti___\nParto domani___"
      options: [., ',', '?']
      answer: ['?', .]
      hint: each-sentence
      wrongHints: { ',': comma }
      clue: '«Parto domani» è una risposta. Allora che frase viene prima?'
      clueMarks: [Quando]
      explanation: '«Quando parti?» chiede: punto interrogativo. «Parto domani» risponde: punto fermo.'
    - id: 214
      type: gapDrag
      instruction: gap-marks
      prompt: "Chi canta___\nCanta Nadia___"
      options: ['?', ., ',']
      answer: ['?', .]
      hint: each-sentence
      wrongHints: { ',': comma }
      clue: '«Chi canta», «canta Nadia»: quale aspetta una risposta?'
      clueMarks: [Chi]
      explanation: '«Chi canta?» chiede: punto interrogativo. «Canta Nadia» risponde: punto fermo.'
    - id: 215
      type: gapDrag
      instruction: gap-marks
      prompt: 'Che bel disegno___

        Chi lo ha fatto___'
      options: ['?', ',', '!']
      answer: ['!', '?']
      hint: each-sentence
      wrongHints: { ',': comma }
      clue: La prima frase mostra gioia. La seconda aspetta una risposta?
      clueMarks: [Che bel, Chi]
      explanation: «Che bel disegno!» mostra gioia. «Chi lo ha fatto?» è una domanda.
  3:
    - id: 301
      type: gapDrag
      instruction: gap-mark
      prompt: Compro mele___ pere e uva.
      options: [',', '.', ':']
      answer: ','
      hint: list
      wrongHints: { '.': goes-on, ':': list-begun }
      clue: "Mele, pere e uva: lo spazio è prima dell'elenco o dentro?"
      clueMarks: [<mele>___, pere, uva]
      explanation: La virgola separa «mele» e «pere», due parole dell'elenco.
    - id: 302
      type: gapDrag
      instruction: gap-mark
      prompt: Voglio due gusti___ fragola e limone.
      options: ['?', ':', '.']
      answer: ':'
      hint: list-start
      wrongHints: { '?': question-mark, '.': goes-on }
      clue: "«Due gusti»: quali? L'elenco comincia dopo lo spazio."
      clueMarks: [<due gusti>___]
      explanation: 'I due punti annunciano quali sono i due gusti: fragola e limone.'
    - id: 303
      type: tapWord
      instruction: tap-before-comma
      prompt: Disegno case alberi e fiori.
      options: [Disegno, case, alberi, e, fiori]
      answer: case
      hint: list-inside
      wrongHints: { Disegno: list-later, fiori: comma }
      clue: Che cosa disegno? Tra quali due cose non c'è «e»?
      clueMarks: [e]
      explanation: La virgola va dopo «case», per separarla da «alberi». Tra alberi e fiori c'è già «e».
    - id: 304
      type: choice
      instruction: choose-sentence
      prompt: Dove va la virgola?
      options: ['Invito Leo Sara e, Amir.', 'Invito, Leo Sara e Amir.', 'Invito Leo, Sara e Amir.']
      answer: Invito Leo, Sara e Amir.
      hint: list-inside
      wrongHints: { 'Invito, Leo Sara e Amir.': list-later }
      clue: Gli invitati sono tre. Tra quali due nomi non c'è «e»?
      clueMarks: [Leo, Sara, Amir]
      explanation: La virgola separa «Leo» e «Sara». Tra Sara e Amir c'è già «e».
    - id: 305
      type: gapDrag
      instruction: gap-mark
      prompt: Ecco gli ingredienti___ uova e farina.
      options: [':', '.', '?']
      answer: ':'
      hint: list-start
      wrongHints: { '.': goes-on, '?': question-mark }
      clue: "«Gli ingredienti»: quali? L'elenco comincia dopo lo spazio."
      clueMarks: [<gli ingredienti>___]
      explanation: "I due punti annunciano l'elenco degli ingredienti: uova e farina."
    - id: 306
      type: gapDrag
      instruction: gap-mark
      prompt: Nina corre___ salta e balla.
      options: ['.', '?', ',']
      answer: ','
      hint: list-inside
      wrongHints: { '?': question-mark, '.': goes-on }
      clue: Nina fa tre azioni. Lo spazio è prima dell'elenco o dentro?
      clueMarks: [<corre>___, salta, balla]
      explanation: La virgola separa «corre» e «salta», due azioni dell'elenco.
    - id: 307
      type: tapWord
      instruction: tap-before-comma
      prompt: Porto penne matite e quaderni.
      options: [Porto, penne, matite, e, quaderni]
      answer: penne
      hint: list-inside
      wrongHints: { Porto: list-later, quaderni: comma }
      clue: Che cosa porto? Tra quali due cose non c'è «e»?
      clueMarks: [e]
      explanation: "La virgola va dopo «penne», per separarla da «matite». Sono due parole dell'elenco."
    - id: 308
      type: choice
      instruction: choose-sentence
      prompt: Dove vanno i due punti?
      options: ['Faccio due sport: nuoto e calcio.', 'Faccio due: sport nuoto e calcio.']
      answer: 'Faccio due sport: nuoto e calcio.'
      hint: list-start
      clue: Quali sport faccio? Da che parola parte l'elenco?
      clueMarks: [nuoto e calcio]
      explanation: I due punti vanno dopo «sport», subito prima dell'elenco.
    - id: 309
      type: gapDrag
      instruction: gap-marks
      prompt: Uso tre colori___ rosso___ giallo, blu.
      options: [',', ':']
      answer: [':', ',']
      hint: list
      clue: "L'elenco parte da «rosso». Quale spazio viene prima dell'elenco?"
      clueMarks: [<rosso>___, giallo, blu]
      explanation: I due punti annunciano l'elenco dei colori. La virgola separa «rosso» e «giallo».
    - id: 310
      type: tapWord
      instruction: tap-before-comma
      prompt: Assaggio fragole ciliegie e albicocche.
      options: [Assaggio, fragole, ciliegie, e, albicocche]
      answer: fragole
      hint: list-inside
      wrongHints: { Assaggio: list-later, albicocche: comma }
      clue: Assaggio tre frutti. Tra quali due non c'è «e»?
      clueMarks: [e]
      explanation: La virgola va dopo «fragole». Tra ciliegie e albicocche c'è già «e».
    - id: 311
      type: gapDrag
      instruction: gap-mark
      prompt: Vedo mucche, capre___ oche e galline.
      options: [':', '.', ',']
      answer: ','
      hint: list
      wrongHints: { ':': list-begun, '.': goes-on }
      clue: "L'elenco comincia con «mucche». Continua anche dopo «capre»?"
      clueMarks: [<capre>___, oche]
      explanation: "L'elenco continua: la virgola separa «capre» e «oche»."
    - id: 312
      type: gapDrag
      instruction: gap-marks
      prompt: Ecco i premi___ libri___ giochi, dolci.
      options: [':', '?', ',']
      answer: [':', ',']
      hint: list
      wrongHints: { '?': question-mark }
      clue: "L'elenco parte da «libri». Quale spazio viene prima dell'elenco?"
      clueMarks: [<libri>___, giochi, dolci]
      explanation: I due punti annunciano l'elenco dei premi. La virgola separa «libri» e «giochi».
