title: La punteggiatura
order: 11
picture: red-question-mark
rule: Il punto fermo chiude la frase, il punto interrogativo fa una domanda, il punto esclamativo mostra un'emozione. La virgola separa le parole di un elenco. I due punti annunciano l'elenco.
example: "Che fame! Che cosa c'è? Ci sono tre frutti: mele, pere e kiwi."
instructions:
  name-last-mark: Tocca il nome dell'ultimo segno.
  name-middle-mark: Quale segno c'è in mezzo alla frase?
  choose-mark: Tocca il segno giusto.
  gap-end: Chiudi la frase con il segno giusto.
  gap-reply: Chiudi la risposta con il segno giusto.
  gap-marks: Metti i segni giusti negli spazi.
  tap-before-comma: Tocca la parola che vuole la virgola dopo.
hints:
  look-at-shape: Guarda la forma del segno. Poi pensa a che cosa fa in una frase.
  what-it-does: La frase racconta, chiede o mostra un'emozione? È finita o continua?
  full-stop: Il punto fermo è un puntino solo. Chiude una frase che racconta qualcosa.
  question-mark: Il punto interrogativo ha una curva sopra il puntino. Chiude una domanda.
  exclamation-mark: Il punto esclamativo ha una riga dritta sopra il puntino. Mostra un'emozione.
  comma: La virgola è un segno con la codina. Separa le parole, ma non chiude la frase.
  colon: I due punti sono uno sopra l'altro. Annunciano un elenco o una spiegazione.
  list: Trova l'elenco. I due punti stanno prima. La virgola sta dentro, dove non c'è «e».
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
      explanation: "Dopo «dorme» c'è il punto fermo: la frase è finita."
    - id: 102
      type: choice
      instruction: name-last-mark
      prompt: Dove vai?
      options: [punto fermo, punto esclamativo, punto interrogativo]
      answer: punto interrogativo
      hint: look-at-shape
      wrongHints: { punto esclamativo: exclamation-mark, punto fermo: full-stop }
      explanation: '«Dove vai?» è una domanda: finisce con il punto interrogativo.'
    - id: 103
      type: choice
      instruction: name-last-mark
      picture: birthday-cake
      prompt: Che bella torta!
      say: Che bella torta!
      options: [punto esclamativo, punto fermo, punto interrogativo]
      answer: punto esclamativo
      hint: look-at-shape
      wrongHints: { punto interrogativo: question-mark, punto fermo: full-stop }
      explanation: '«Che bella torta!» mostra gioia: finisce con il punto esclamativo.'
    - id: 104
      type: choice
      instruction: choose-mark
      prompt: Qual è la virgola?
      options: [',', '.', '!']
      answer: ','
      silentOptions: yes
      hint: look-at-shape
      wrongHints: { '.': full-stop, '!': exclamation-mark }
      explanation: La virgola è il piccolo segno con la codina.
    - id: 105
      type: trueFalse
      instruction: true-false
      prompt: '«Chi bussa?» ha il punto interrogativo.'
      answer: Vero
      hint: look-at-shape
      explanation: '«Chi bussa?» è una domanda: finisce con il punto interrogativo.'
    - id: 106
      type: choice
      instruction: name-middle-mark
      prompt: Vedo rane, pesci e anatre.
      options: [virgola, due punti, punto fermo]
      answer: virgola
      hint: look-at-shape
      wrongHints: { due punti: colon, punto fermo: full-stop }
      explanation: "Dopo «rane» c'è la virgola: separa le parole dell'elenco."
    - id: 107
      type: choice
      instruction: choose-mark
      prompt: Qual è il punto interrogativo?
      options: ['!', ':', '?']
      answer: '?'
      silentOptions: yes
      hint: look-at-shape
      wrongHints: { '!': exclamation-mark, ':': colon }
      explanation: Il punto interrogativo ha una curva sopra il puntino.
    - id: 108
      type: trueFalse
      instruction: true-false
      prompt: '«Evviva!» ha il punto interrogativo.'
      answer: Falso
      hint: look-at-shape
      explanation: '«Evviva!» mostra gioia e finisce con il punto esclamativo.'
    - id: 109
      type: choice
      instruction: name-middle-mark
      prompt: 'Ho due cani: Lilli e Fido.'
      options: [punto fermo, virgola, due punti]
      answer: due punti
      hint: look-at-shape
      wrongHints: { virgola: comma, punto fermo: full-stop }
      explanation: 'Dopo «cani» ci sono i due punti: annunciano i nomi dei cani.'
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: '«Che freddo!» ha il punto esclamativo.'
      answer: Vero
      hint: look-at-shape
      explanation: '«Che freddo!» finisce con una riga e un puntino: è il punto esclamativo.'
    - id: 111
      type: choice
      instruction: choose-mark
      prompt: Qual è il punto fermo?
      options: [',', '.', ':']
      answer: '.'
      silentOptions: yes
      hint: look-at-shape
      wrongHints: { ',': comma, ':': colon }
      explanation: Il punto fermo è un puntino solo e chiude la frase.
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: '«Come stai?» ha la virgola.'
      answer: Falso
      hint: look-at-shape
      explanation: '«Come stai?» è una domanda e finisce con il punto interrogativo.'
  2:
    - id: 201
      type: gapDrag
      instruction: gap-end
      prompt: Come ti chiami___
      options: ['.', '?']
      answer: '?'
      hint: what-it-does
      wrongHints: { '.': full-stop }
      explanation: '«Come ti chiami?» è una domanda: vuole il punto interrogativo.'
    - id: 202
      type: gapDrag
      instruction: gap-end
      prompt: Il sole scalda la sabbia___
      options: ['.', ',']
      answer: '.'
      hint: what-it-does
      wrongHints: { ',': comma }
      explanation: 'La frase racconta una cosa ed è finita: dopo «sabbia» va il punto fermo.'
    - id: 203
      type: gapDrag
      instruction: gap-end
      picture: wrapped-gift
      prompt: Che bel regalo___
      say: Che bel regalo___
      options: ['!', ',', '?']
      answer: '!'
      hint: what-it-does
      wrongHints: { '?': question-mark, ',': comma }
      explanation: '«Che bel regalo!» mostra gioia: vuole il punto esclamativo.'
    - id: 204
      type: choice
      instruction: choose-sentence
      prompt: Vuoi sapere dov'è Leo.
      options: [Ecco Leo!, Leo è qui., "Dov'è Leo?"]
      answer: Dov'è Leo?
      hint: what-it-does
      wrongHints: { Ecco Leo!: exclamation-mark, Leo è qui.: full-stop }
      explanation: "Per sapere una cosa fai una domanda: «Dov'è Leo?» ha il punto interrogativo."
    - id: 205
      type: gapDrag
      instruction: gap-end
      prompt: Chi ha preso la gomma___
      options: ['.', ',', '?']
      answer: '?'
      hint: what-it-does
      wrongHints: { '.': full-stop, ',': comma }
      explanation: '«Chi ha preso la gomma?» è una domanda: vuole il punto interrogativo.'
    - id: 206
      type: gapDrag
      instruction: gap-reply
      prompt: "Dove vai?\nVado al parco___"
      options: ['?', '.']
      answer: '.'
      hint: what-it-does
      wrongHints: { '?': question-mark }
      explanation: '«Vado al parco» è la risposta, non una domanda: finisce con il punto fermo.'
    - id: 207
      type: choice
      instruction: choose-sentence
      prompt: Hai vinto e gridi di gioia.
      options: [Ho vinto!, 'Ho vinto?']
      answer: Ho vinto!
      hint: what-it-does
      wrongHints: { 'Ho vinto?': question-mark }
      explanation: '«Ho vinto!» mostra gioia: ha il punto esclamativo.'
    - id: 208
      type: gapDrag
      instruction: gap-end
      prompt: Quanti anni hai___
      options: ['?', '.', ':']
      answer: '?'
      hint: what-it-does
      wrongHints: { '.': full-stop, ':': colon }
      explanation: '«Quanti anni hai?» è una domanda: vuole il punto interrogativo.'
    - id: 209
      type: gapDrag
      instruction: gap-end
      prompt: Evviva, che bella notizia___
      options: ['?', '!']
      answer: '!'
      hint: what-it-does
      wrongHints: { '?': question-mark }
      explanation: '«Evviva, che bella notizia!» mostra gioia: vuole il punto esclamativo.'
    - id: 210
      type: choice
      instruction: choose-sentence
      prompt: Chiedi se la cena è pronta.
      options: ['La cena è pronta?', La cena è pronta.]
      answer: La cena è pronta?
      hint: what-it-does
      wrongHints: { La cena è pronta.: full-stop }
      explanation: 'Per chiedere serve il punto interrogativo: «La cena è pronta?»'
    - id: 211
      type: gapDrag
      instruction: gap-reply
      prompt: "Che cosa bevi?\nBevo il latte___"
      options: ['?', '.', ',']
      answer: '.'
      hint: what-it-does
      wrongHints: { '?': question-mark, ',': comma }
      explanation: '«Bevo il latte» è la risposta ed è finita: vuole il punto fermo.'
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
      explanation: '«Dove hai messo le chiavi?» è una domanda: vuole il punto interrogativo.'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-mark
      prompt: Compro mele___ pere e uva.
      options: [',', '.', ':']
      answer: ','
      hint: list
      wrongHints: { '.': full-stop, ':': colon }
      explanation: La virgola separa «mele» e «pere», due parole dell'elenco.
    - id: 302
      type: gapDrag
      instruction: gap-mark
      prompt: Voglio due gusti___ fragola e limone.
      options: ['?', ':', '.']
      answer: ':'
      hint: list
      wrongHints: { '?': question-mark, '.': full-stop }
      explanation: 'I due punti annunciano quali sono i due gusti: fragola e limone.'
    - id: 303
      type: tapWord
      instruction: tap-before-comma
      prompt: Disegno case alberi e fiori.
      options: [Disegno, case, alberi, e, fiori]
      answer: case
      hint: list
      explanation: La virgola va dopo «case», per separarla da «alberi». Tra alberi e fiori c'è già «e».
    - id: 304
      type: choice
      instruction: choose-sentence
      prompt: Dove va la virgola?
      options: ['Invito Leo Sara e, Amir.', 'Invito, Leo Sara e Amir.', 'Invito Leo, Sara e Amir.']
      answer: Invito Leo, Sara e Amir.
      hint: list
      explanation: La virgola separa «Leo» e «Sara». Tra Sara e Amir c'è già «e».
    - id: 305
      type: gapDrag
      instruction: gap-mark
      prompt: Ecco gli ingredienti___ uova e farina.
      options: [':', '.', '?']
      answer: ':'
      hint: list
      wrongHints: { '.': full-stop, '?': question-mark }
      explanation: "I due punti annunciano l'elenco degli ingredienti: uova e farina."
    - id: 306
      type: gapDrag
      instruction: gap-mark
      prompt: Nina corre___ salta e balla.
      options: ['.', '?', ',']
      answer: ','
      hint: list
      wrongHints: { '?': question-mark, '.': full-stop }
      explanation: La virgola separa «corre» e «salta», due azioni dell'elenco.
    - id: 307
      type: tapWord
      instruction: tap-before-comma
      prompt: Porto penne matite e quaderni.
      options: [Porto, penne, matite, e, quaderni]
      answer: penne
      hint: list
      explanation: La virgola va dopo «penne», per separarla da «matite».
    - id: 308
      type: choice
      instruction: choose-sentence
      prompt: Dove vanno i due punti?
      options: ['Faccio due sport: nuoto e calcio.', 'Faccio due: sport nuoto e calcio.']
      answer: 'Faccio due sport: nuoto e calcio.'
      hint: list
      wrongHints: { 'Faccio due: sport nuoto e calcio.': colon }
      explanation: I due punti vanno dopo «sport», subito prima dell'elenco.
    - id: 309
      type: gapDrag
      instruction: gap-marks
      prompt: Uso tre colori___ rosso___ giallo, blu.
      options: [',', ':']
      answer: [':', ',']
      hint: list
      explanation: I due punti annunciano l'elenco dei colori. La virgola separa «rosso» e «giallo».
    - id: 310
      type: tapWord
      instruction: tap-before-comma
      prompt: Assaggio fragole ciliegie e albicocche.
      options: [Assaggio, fragole, ciliegie, e, albicocche]
      answer: fragole
      hint: list
      explanation: La virgola va dopo «fragole». Tra ciliegie e albicocche c'è già «e».
    - id: 311
      type: gapDrag
      instruction: gap-mark
      prompt: Vedo mucche, capre___ oche e galline.
      options: [':', '.', ',']
      answer: ','
      hint: list
      wrongHints: { ':': colon, '.': full-stop }
      explanation: "L'elenco continua: la virgola separa «capre» e «oche»."
    - id: 312
      type: gapDrag
      instruction: gap-marks
      prompt: Ecco i premi___ libri___ giochi, dolci.
      options: [':', '?', ',']
      answer: [':', ',']
      hint: list
      wrongHints: { '?': question-mark }
      explanation: I due punti annunciano l'elenco dei premi. La virgola separa «libri» e «giochi».
