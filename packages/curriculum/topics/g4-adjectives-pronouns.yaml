title: Aggettivi e pronomi
order: 1
picture: backpack
rule: L'aggettivo accompagna un nome, il pronome sta al suo posto. Possono essere possessivi (mio), dimostrativi (questo), indefiniti (alcuni) o numerali (tre).
example: In «il mio zaino e il tuo», «mio» è aggettivo e «tuo» è pronome.
instructions:
  tap-possessive: Tocca l'aggettivo possessivo.
  tap-demonstrative: Tocca l'aggettivo dimostrativo.
  tap-indefinite: Tocca l'aggettivo indefinito.
  tap-numeral: Tocca l'aggettivo numerale.
  tap-pronoun: Tocca il pronome.
hints:
  owner-or-place: Guarda ogni parola. Dice di chi è una cosa, oppure se è vicina o lontana?
  exact-or-not: Guarda ogni parola. Dice un numero preciso o una quantità non precisa?
  possessive: Un possessivo dice di chi è una cosa. Qui serve un altro significato.
  demonstrative: Un dimostrativo indica una cosa vicina o lontana. Qui serve un altro significato.
  indefinite: Un indefinito indica una quantità non precisa. Qui serve un altro significato.
  numeral: Un numerale dice un numero preciso o il posto in una fila. Qui non serve un numero.
  with-or-instead: Guarda se la parola accompagna un nome oppure sta al posto di un nome.
  next-word: Se dopo la parola c'è il suo nome, è un aggettivo. Se il nome manca, è un pronome.
levels:
  1:
    - id: 101
      type: choice
      instruction: choose-answer
      prompt: "Il mio cane dorme sul tappeto.\nChe aggettivo è «mio»?"
      options: [Possessivo, Dimostrativo]
      answer: Possessivo
      hint: owner-or-place
      wrongHints: { Dimostrativo: demonstrative }
      explanation: '«Mio» dice di chi è il cane: è un aggettivo possessivo.'
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Possessivo o dimostrativo?
      groups: [Possessivi, Dimostrativi]
      options: [tua, questo, quella, mio]
      answer: [mio, tua]
      hint: owner-or-place
      explanation: '«Mio» e «tua» dicono di chi è una cosa. «Questo» e «quella» dicono se è vicina o lontana.'
    - id: 103
      type: tapWord
      instruction: tap-demonstrative
      prompt: Questa pesca è matura.
      options: [Questa, pesca, è, matura]
      answer: Questa
      hint: owner-or-place
      explanation: '«Questa» indica una pesca vicina a chi parla: è un aggettivo dimostrativo.'
    - id: 104
      type: choice
      instruction: choose-answer
      prompt: "Quella nuvola porta pioggia.\nChe aggettivo è «quella»?"
      options: [Possessivo, Dimostrativo]
      answer: Dimostrativo
      hint: owner-or-place
      wrongHints: { Possessivo: possessive }
      explanation: '«Quella» indica una nuvola lontana da chi parla: è un aggettivo dimostrativo.'
    - id: 105
      type: tapWord
      instruction: tap-possessive
      prompt: La nostra aula ha le finestre grandi.
      options: [La, nostra, aula, ha, le, finestre, grandi]
      answer: nostra
      hint: owner-or-place
      explanation: "«Nostra» dice di chi è l'aula: è un aggettivo possessivo."
    - id: 106
      type: sort
      instruction: sort-cards
      prompt: Che tipo di aggettivo c'è?
      groups: [Possessivo, Dimostrativo]
      options: [quel ponte, queste scarpe, i vostri quaderni, quei fiori]
      answer: [i vostri quaderni]
      hint: owner-or-place
      explanation: Solo «vostri» dice di chi è una cosa. «Quei», «queste» e «quel» sono dimostrativi.
    - id: 107
      type: choice
      instruction: choose-answer
      prompt: "I gemelli lavano le loro bici.\nChe aggettivo è «loro»?"
      options: [Possessivo, Dimostrativo]
      answer: Possessivo
      hint: owner-or-place
      wrongHints: { Dimostrativo: demonstrative }
      explanation: '«Loro» dice che le bici sono dei gemelli: è un aggettivo possessivo.'
    - id: 108
      type: tapWord
      instruction: tap-demonstrative
      prompt: Mio fratello abita in quel palazzo.
      options: [Mio, fratello, abita, in, quel, palazzo]
      answer: quel
      hint: owner-or-place
      wrongHints: { Mio: possessive }
      explanation: '«Quel» indica un palazzo lontano: è dimostrativo. «Mio» invece è possessivo.'
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: "Chi ha perso questi guanti?\nChe aggettivo è «questi»?"
      options: [Dimostrativo, Possessivo]
      answer: Dimostrativo
      hint: owner-or-place
      wrongHints: { Possessivo: possessive }
      explanation: '«Questi» indica dei guanti vicini a chi parla: è un aggettivo dimostrativo.'
    - id: 110
      type: sort
      instruction: sort-cards
      prompt: L'aggettivo è possessivo o dimostrativo?
      groups: [Possessivo, Dimostrativo]
      options: [la sua borsa, quegli alberi, le tue matite, i miei amici]
      answer: [la sua borsa, i miei amici, le tue matite]
      hint: owner-or-place
      explanation: '«Sua», «miei» e «tue» sono possessivi. «Quegli» indica alberi lontani: è dimostrativo.'
    - id: 111
      type: tapWord
      instruction: tap-possessive
      prompt: Metti i tuoi libri su questo scaffale.
      options: [Metti, i, tuoi, libri, su, questo, scaffale]
      answer: tuoi
      hint: owner-or-place
      wrongHints: { questo: demonstrative }
      explanation: '«Tuoi» dice di chi sono i libri: è possessivo. «Questo» invece è dimostrativo.'
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Quale aggettivo indica una barca lontana da chi parla?
      options: [nostra, questa, quella]
      answer: quella
      hint: owner-or-place
      wrongHints: { nostra: possessive }
      explanation: '«Quella barca» è lontana da chi parla. «Questa barca» invece è vicina.'
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: "Nel nido ci sono tre uova.\nChe aggettivo è «tre»?"
      options: [Indefinito, Numerale, Dimostrativo]
      answer: Numerale
      hint: exact-or-not
      wrongHints: { Indefinito: indefinite, Dimostrativo: demonstrative }
      explanation: '«Tre» dice il numero preciso delle uova: è un aggettivo numerale.'
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Indefinito o numerale?
      groups: [Indefiniti, Numerali]
      options: [alcuni, dodici, otto, parecchi]
      answer: [alcuni, parecchi]
      hint: exact-or-not
      explanation: '«Alcuni» e «parecchi» non dicono un numero preciso. «Otto» e «dodici» sì.'
    - id: 203
      type: tapWord
      instruction: tap-indefinite
      prompt: Sul prato volano molte farfalle bianche.
      options: [Sul, prato, volano, molte, farfalle, bianche]
      answer: molte
      hint: exact-or-not
      explanation: '«Molte» non dice il numero preciso delle farfalle: è un aggettivo indefinito.'
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: "Ho raccolto qualche conchiglia.\nChe aggettivo è «qualche»?"
      options: [Numerale, Indefinito, Dimostrativo]
      answer: Indefinito
      hint: exact-or-not
      wrongHints: { Numerale: numeral, Dimostrativo: demonstrative }
      explanation: '«Qualche» non dice il numero preciso delle conchiglie: è un aggettivo indefinito.'
    - id: 205
      type: tapWord
      instruction: tap-numeral
      prompt: Mia zia abita al quinto piano.
      options: [Mia, zia, abita, al, quinto, piano]
      answer: quinto
      hint: exact-or-not
      wrongHints: { Mia: possessive }
      explanation: '«Quinto» dice il posto preciso del piano, il numero cinque: è un aggettivo numerale.'
    - id: 206
      type: sort
      instruction: sort-cards
      prompt: Che tipo di aggettivo c'è?
      groups: [Indefinito, Numerale]
      options: [pochi minuti, troppo sale, cento passi, tante stelle]
      answer: [pochi minuti, tante stelle, troppo sale]
      hint: exact-or-not
      explanation: Solo «cento» dice un numero preciso. «Pochi», «tante» e «troppo» sono indefiniti.
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: "Nadia siede in terza fila.\nChe aggettivo è «terza»?"
      options: [Indefinito, Numerale, Dimostrativo, Possessivo]
      answer: Numerale
      hint: exact-or-not
      wrongHints: { Indefinito: indefinite, Possessivo: possessive, Dimostrativo: demonstrative }
      explanation: '«Terza» dice il posto preciso della fila, la numero tre: è un aggettivo numerale.'
    - id: 208
      type: tapWord
      instruction: tap-indefinite
      prompt: Due bambini hanno piantato alcuni semi.
      options: [Due, bambini, hanno, piantato, alcuni, semi]
      answer: alcuni
      hint: exact-or-not
      wrongHints: { Due: numeral }
      explanation: '«Alcuni» non dice il numero preciso dei semi: è indefinito. «Due» invece è numerale.'
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: "Nel vaso c'è poca acqua.\nChe aggettivo è «poca»?"
      options: [Dimostrativo, Numerale, Possessivo, Indefinito]
      answer: Indefinito
      hint: exact-or-not
      wrongHints: { Numerale: numeral, Possessivo: possessive, Dimostrativo: demonstrative }
      explanation: '«Poca» indica una quantità di acqua non precisa: è un aggettivo indefinito.'
    - id: 210
      type: sort
      instruction: sort-cards
      prompt: L'aggettivo è indefinito o numerale?
      groups: [Indefinito, Numerale]
      options: [la quarta pagina, qualche giorno, il sesto mese, venti figurine]
      answer: [qualche giorno]
      hint: exact-or-not
      explanation: '«Qualche» non dice un numero preciso. «Sesto», «venti» e «quarta» sono numerali.'
    - id: 211
      type: tapWord
      instruction: tap-numeral
      prompt: Con tanta farina facciamo quattro pizze.
      options: [Con, tanta, farina, facciamo, quattro, pizze]
      answer: quattro
      hint: exact-or-not
      wrongHints: { tanta: indefinite }
      explanation: '«Quattro» dice il numero preciso delle pizze: è numerale. «Tanta» invece è indefinito.'
    - id: 212
      type: choice
      instruction: choose-answer
      prompt: Dove c'è un aggettivo indefinito?
      options: [questi dolci, i tuoi dolci, tredici dolci, troppi dolci]
      answer: troppi dolci
      hint: exact-or-not
      wrongHints: { tredici dolci: numeral, questi dolci: demonstrative, i tuoi dolci: possessive }
      explanation: '«Troppi» non dice il numero preciso dei dolci: è un aggettivo indefinito.'
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Il mio zaino è blu, il tuo è verde.\nChe cos'è «tuo»?"
      options: [Pronome dimostrativo, Aggettivo possessivo, Pronome possessivo]
      answer: Pronome possessivo
      hint: with-or-instead
      wrongHints: { Aggettivo possessivo: next-word, Pronome dimostrativo: demonstrative }
      explanation: '«Tuo» sta al posto del nome «zaino» e dice di chi è: è un pronome possessivo.'
    - id: 302
      type: sort
      instruction: sort-sentences
      prompt: La parola tra virgolette è aggettivo o pronome?
      groups: [Aggettivo, Pronome]
      options: [Uso la «mia»., Prendo «quello»., Leggo «questo» libro., Ecco la «tua» penna.]
      answer: [Leggo «questo» libro., Ecco la «tua» penna.]
      hint: with-or-instead
      explanation: '«Questo» e «tua» accompagnano un nome. «Quello» e «mia» stanno al posto di un nome.'
    - id: 303
      type: tapWord
      instruction: tap-pronoun
      prompt: Questa strada è corta, quella è lunga.
      options: [Questa, strada, è, corta, quella, è, lunga]
      answer: quella
      hint: with-or-instead
      wrongHints: { Questa: next-word }
      explanation: '«Quella» sta al posto del nome «strada»: è un pronome. «Questa» accompagna il nome.'
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: "Quei cavalli corrono nel prato.\nChe cos'è «quei»?"
      options: [Pronome dimostrativo, Aggettivo dimostrativo, Aggettivo indefinito]
      answer: Aggettivo dimostrativo
      hint: with-or-instead
      wrongHints: { Pronome dimostrativo: next-word, Aggettivo indefinito: indefinite }
      explanation: '«Quei» accompagna il nome «cavalli» e li indica da lontano: è un aggettivo dimostrativo.'
    - id: 305
      type: choice
      instruction: choose-answer
      prompt: "Molti bambini giocano, alcuni leggono.\nChe cos'è «alcuni»?"
      options: [Pronome numerale, Aggettivo indefinito, Pronome indefinito]
      answer: Pronome indefinito
      hint: with-or-instead
      wrongHints: { Aggettivo indefinito: next-word, Pronome numerale: numeral }
      explanation: '«Alcuni» sta al posto di «bambini» e non dice un numero preciso: è un pronome indefinito.'
    - id: 306
      type: tapWord
      instruction: tap-pronoun
      prompt: La vostra squadra gioca contro la nostra.
      options: [La, vostra, squadra, gioca, contro, la, nostra]
      answer: nostra
      hint: with-or-instead
      wrongHints: { vostra: next-word }
      explanation: '«Nostra» sta al posto del nome «squadra»: è un pronome. «Vostra» accompagna il nome.'
    - id: 307
      type: sort
      instruction: sort-sentences
      prompt: Tra virgolette c'è un aggettivo o un pronome?
      groups: [Aggettivo, Pronome]
      options: [Ho «tanti» cugini., '«Qualcuno» bussa.', '«Tutti» ridono.', '«Nessuno» parla.']
      answer: [Ho «tanti» cugini.]
      hint: with-or-instead
      explanation: Solo «tanti» accompagna un nome, «cugini». «Qualcuno», «tutti» e «nessuno» sono pronomi.
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: "Sara presta i suoi colori a Omar.\nChe cos'è «suoi»?"
      options: [Pronome possessivo, Aggettivo dimostrativo, Aggettivo possessivo]
      answer: Aggettivo possessivo
      hint: with-or-instead
      wrongHints: { Pronome possessivo: next-word, Aggettivo dimostrativo: demonstrative }
      explanation: '«Suoi» accompagna il nome «colori» e dice di chi sono: è un aggettivo possessivo.'
    - id: 309
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «queste» è un pronome?
      options: [Lava bene queste mele., Tra le mele scelgo queste., Queste mele sono dolci.]
      answer: Tra le mele scelgo queste.
      hint: with-or-instead
      wrongHints: { Queste mele sono dolci.: next-word, Lava bene queste mele.: next-word }
      explanation: 'In «scelgo queste», la parola «queste» sta al posto del nome «mele»: è un pronome.'
    - id: 310
      type: tapWord
      instruction: tap-pronoun
      prompt: Pochi alunni vanno a piedi, molti prendono il tram.
      options: [Pochi, alunni, vanno, a, piedi, molti, prendono, il, tram]
      answer: molti
      hint: with-or-instead
      wrongHints: { Pochi: next-word }
      explanation: '«Molti» sta al posto del nome «alunni»: è un pronome. «Pochi» accompagna il nome.'
    - id: 311
      type: sort
      instruction: sort-sentences
      prompt: Aggettivo o pronome? Guarda la parola tra virgolette.
      groups: [Aggettivo, Pronome]
      options: ['«Mio» zio cucina.', '«Quel» treno parte.', Bevo «poco» latte., '«Questa» è rotta.']
      answer: ['«Quel» treno parte.', Bevo «poco» latte., '«Mio» zio cucina.']
      hint: with-or-instead
      explanation: '«Quel», «poco» e «mio» accompagnano un nome. «Questa» sta al posto di un nome.'
    - id: 312
      type: choice
      instruction: choose-answer
      prompt: "Lascia quel bicchiere e usa questo.\nChe cos'è «questo»?"
      options: [Pronome possessivo, Pronome indefinito, Pronome dimostrativo, Aggettivo dimostrativo]
      answer: Pronome dimostrativo
      hint: with-or-instead
      wrongHints:
        { Aggettivo dimostrativo: next-word, Pronome possessivo: possessive, Pronome indefinito: indefinite }
      explanation: '«Questo» sta al posto di «bicchiere» e ne indica uno vicino: è un pronome dimostrativo.'
