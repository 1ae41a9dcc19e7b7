title: Le preposizioni semplici
order: 3
picture: link
rule: 'Le preposizioni sono parole brevi che collegano altre parole. Quelle semplici sono nove: di, a, da, in, con, su, per, tra, fra. Non cambiano mai.'
example: Vado a scuola con Sara.
instructions:
  tap-preposition: Tocca la preposizione.
  tap-prepositions: Tocca le due preposizioni.
  gap-preposition: Metti la preposizione giusta nello spazio.
hints:
  link: La preposizione è una parola breve che collega altre parole. Non cambia mai.
  article: L'articolo accompagna il nome e cambia con il nome. La preposizione non cambia mai.
  other-word: Questa parola è un nome o un verbo. Cerca una parola breve che fa da collegamento.
  meaning: 'Ogni preposizione cambia il senso della frase. Provale tutte: che cosa dice ognuna?'
  di: "«Di» può dire chi possiede una cosa o qual è l'argomento. Qui serve altro."
  da: '«Da» può dire il punto di partenza o la persona che vai a trovare. Qui serve altro.'
  con: '«Con» dice insieme a chi sei o quale strumento usi. Qui serve altro.'
  per: '«Per» può dire chi riceve una cosa o la meta di un viaggio. Qui serve altro.'
levels:
  1:
    - id: 101
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [con, la, il, di]
      answer: [di, con]
      hint: article
      explanation: '«Di» e «con» sono preposizioni. «Il» e «la» sono articoli.'
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [a, su, lo, per]
      answer: [a, per, su]
      hint: article
      explanation: '«A», «per» e «su» sono preposizioni. «Lo» è un articolo.'
    - id: 103
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [un, in, le, i]
      answer: [in]
      hint: article
      explanation: '«In» è una preposizione. «Un», «i» e «le» sono articoli.'
    - id: 104
      type: sort
      instruction: sort-words
      prompt: Preposizione o articolo?
      groups: [Preposizioni, Articoli]
      options: [da, tra, gli, una]
      answer: [da, tra]
      hint: article
      explanation: '«Da» e «tra» sono preposizioni. «Gli» e «una» sono articoli.'
    - id: 105
      type: choice
      instruction: choose-word
      prompt: '«Con la zia». Qual è la preposizione?'
      options: [con, zia, la]
      answer: con
      hint: link
      wrongHints: { la: article, zia: other-word }
      explanation: "«Con» è una preposizione. «La» è l'articolo di «zia»."
    - id: 106
      type: choice
      instruction: choose-word
      prompt: '«Una tazza di latte». Qual è la preposizione?'
      options: [latte, di, una]
      answer: di
      hint: link
      wrongHints: { una: article, latte: other-word }
      explanation: '«Di» collega «tazza» e «latte»: è una preposizione. «Una» è un articolo.'
    - id: 107
      type: choice
      instruction: choose-word
      prompt: '«Su un ramo». Qual è la preposizione?'
      options: [ramo, un, su]
      answer: su
      hint: link
      wrongHints: { un: article, ramo: other-word }
      explanation: "«Su» è una preposizione. «Un» è l'articolo di «ramo»."
    - id: 108
      type: choice
      instruction: choose-word
      prompt: '«Fra le nuvole». Qual è la preposizione?'
      options: [le, fra, nuvole]
      answer: fra
      hint: link
      wrongHints: { le: article, nuvole: other-word }
      explanation: "«Fra» è una preposizione. «Le» è l'articolo di «nuvole»."
    - id: 109
      type: trueFalse
      instruction: true-false
      prompt: In «per gli amici», «per» è una preposizione.
      answer: Vero
      hint: article
      explanation: "«Per» è una preposizione semplice. L'articolo è «gli»."
    - id: 110
      type: trueFalse
      instruction: true-false
      prompt: In «il pane», «il» è una preposizione.
      answer: Falso
      hint: article
      explanation: '«Il» è un articolo: accompagna «pane» e al plurale diventa «i».'
    - id: 111
      type: trueFalse
      instruction: true-false
      prompt: In «vado a casa», «a» è un articolo.
      answer: Falso
      hint: article
      explanation: '«A» collega «vado» e «casa»: è una preposizione.'
    - id: 112
      type: trueFalse
      instruction: true-false
      prompt: In «da uno zio», «uno» è un articolo.
      answer: Vero
      hint: article
      explanation: "«Uno» è l'articolo di «zio». La preposizione è «da»."
  2:
    - id: 201
      type: tapWord
      instruction: tap-preposition
      prompt: Luca gioca con il cane.
      options: [Luca, gioca, con, il, cane]
      answer: con
      hint: link
      wrongHints: { Luca: other-word, gioca: other-word, il: article, cane: other-word }
      explanation: '«Con» collega «gioca» e «il cane»: dice insieme a chi gioca Luca.'
    - id: 202
      type: tapWord
      instruction: tap-preposition
      prompt: La nonna abita a Napoli.
      options: [La, nonna, abita, a, Napoli]
      answer: a
      hint: link
      wrongHints: { La: article, nonna: other-word, abita: other-word, Napoli: other-word }
      explanation: '«A» collega «abita» e «Napoli»: dice dove abita la nonna.'
    - id: 203
      type: tapWord
      instruction: tap-preposition
      prompt: Ho un maglione di lana.
      options: [Ho, un, maglione, di, lana]
      answer: di
      hint: link
      wrongHints: { Ho: other-word, un: article, maglione: other-word, lana: other-word }
      explanation: '«Di» collega «maglione» e «lana»: dice il materiale.'
    - id: 204
      type: tapWord
      instruction: tap-preposition
      prompt: I bambini corrono in palestra.
      options: [I, bambini, corrono, in, palestra]
      answer: in
      hint: link
      wrongHints: { I: article, bambini: other-word, corrono: other-word, palestra: other-word }
      explanation: '«In» collega «corrono» e «palestra»: dice dove corrono i bambini.'
    - id: 205
      type: tapWord
      instruction: tap-preposition
      prompt: Preparo una sorpresa per Amina.
      options: [Preparo, una, sorpresa, per, Amina]
      answer: per
      hint: link
      wrongHints: { Preparo: other-word, una: article, sorpresa: other-word, Amina: other-word }
      explanation: '«Per» collega «sorpresa» e «Amina»: dice chi riceve la sorpresa.'
    - id: 206
      type: tapWord
      instruction: tap-preposition
      prompt: La rana salta su una foglia.
      options: [La, rana, salta, su, una, foglia]
      answer: su
      hint: link
      wrongHints: { La: article, rana: other-word, salta: other-word, una: article, foglia: other-word }
      explanation: '«Su» collega «salta» e «una foglia»: dice dove salta la rana.'
    - id: 207
      type: tapWord
      instruction: tap-preposition
      prompt: Il riccio dorme tra i cespugli.
      options: [Il, riccio, dorme, tra, i, cespugli]
      answer: tra
      hint: link
      wrongHints: { Il: article, riccio: other-word, dorme: other-word, i: article, cespugli: other-word }
      explanation: '«Tra» collega «dorme» e «i cespugli»: dice dove dorme il riccio.'
    - id: 208
      type: tapWord
      instruction: tap-prepositions
      prompt: Torno da scuola con Pietro.
      options: [Torno, da, scuola, con, Pietro]
      answer: [da, con]
      hint: link
      wrongHints: { Torno: other-word, scuola: other-word, Pietro: other-word }
      explanation: 'Le preposizioni sono «da» e «con»: da scuola, con Pietro.'
    - id: 209
      type: tapWord
      instruction: tap-prepositions
      prompt: Il papà di Yara lavora in ospedale.
      options: [Il, papà, di, Yara, lavora, in, ospedale]
      answer: [di, in]
      hint: link
      wrongHints:
        { Il: article, papà: other-word, Yara: other-word, lavora: other-word, ospedale: other-word }
      explanation: 'Le preposizioni sono «di» e «in»: di Yara, in ospedale.'
    - id: 210
      type: choice
      instruction: choose-sentence
      prompt: In quale frase c'è una preposizione?
      options: [Aspetto il treno., Viaggio in treno., Vedo un treno.]
      answer: Viaggio in treno.
      hint: link
      wrongHints: { Aspetto il treno.: article, Vedo un treno.: article }
      explanation: In «viaggio in treno» c'è la preposizione «in». «Il» e «un» sono articoli.
    - id: 211
      type: choice
      instruction: choose-sentence
      prompt: Quale frase contiene una preposizione?
      options: [Vado da Sara., Saluto le amiche., Chiamo la zia.]
      answer: Vado da Sara.
      hint: link
      wrongHints: { Chiamo la zia.: article, Saluto le amiche.: article }
      explanation: In «vado da Sara» c'è la preposizione «da». «La» e «le» sono articoli.
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Cerca la frase con una preposizione.
      options: [Parto fra poco., Prendo una borsa., Preparo lo zaino.]
      answer: Parto fra poco.
      hint: link
      wrongHints: { Preparo lo zaino.: article, Prendo una borsa.: article }
      explanation: In «parto fra poco» c'è la preposizione «fra». «Lo» e «una» sono articoli.
  3:
    - id: 301
      type: gapDrag
      instruction: gap-preposition
      prompt: Taglio il foglio ___ le forbici.
      options: [per, con, da]
      answer: con
      hint: meaning
      wrongHints: { per: per, da: da }
      explanation: Taglio con le forbici. «Con» dice quale strumento uso.
    - id: 302
      type: gapDrag
      instruction: gap-preposition
      prompt: Il fratello ___ Marta si chiama Ivan.
      options: [da, in, di]
      answer: di
      hint: meaning
      wrongHints: { da: da }
      explanation: Il fratello di Marta. «Di» dice di chi è fratello Ivan.
    - id: 303
      type: gapDrag
      instruction: gap-preposition
      prompt: Torino è lontana ___ Bari.
      options: [da, con, di]
      answer: da
      hint: meaning
      wrongHints: { di: di, con: con }
      explanation: Lontana da Bari. «Da» indica il punto da cui misuri la distanza.
    - id: 304
      type: gapDrag
      instruction: gap-preposition
      prompt: Grazie ___ il tuo aiuto!
      options: [da, per, con]
      answer: per
      hint: meaning
      wrongHints: { con: con, da: da }
      explanation: Grazie per il tuo aiuto. «Per» dice il motivo per cui ringrazio.
    - id: 305
      type: gapDrag
      instruction: gap-preposition
      prompt: Leo sta in mezzo, ___ Ada e Omar.
      options: [su, tra, di]
      answer: tra
      hint: meaning
      wrongHints: { di: di }
      explanation: Leo è tra Ada e Omar. «Tra» vuol dire «in mezzo a».
    - id: 306
      type: gapDrag
      instruction: gap-preposition
      prompt: Il merlo si posa ___ un ramo.
      options: [di, da, su]
      answer: su
      hint: meaning
      wrongHints: { di: di, da: da }
      explanation: Si posa su un ramo. «Su» vuol dire «sopra».
    - id: 307
      type: gapDrag
      instruction: gap-preposition
      prompt: Domenica andiamo ___ montagna.
      options: [da, in, con]
      answer: in
      hint: meaning
      wrongHints: { da: da, con: con }
      explanation: Andiamo in montagna. «In» dice dove andiamo.
    - id: 308
      type: gapDrag
      instruction: gap-preposition
      prompt: Stasera telefono ___ mia cugina.
      options: [di, a, in]
      answer: a
      hint: meaning
      wrongHints: { di: di }
      explanation: Telefono a mia cugina. «A» dice chi riceve la telefonata.
    - id: 309
      type: choice
      instruction: choose-sentence
      prompt: Ada e Leo parlano insieme. Quale frase lo dice?
      options: [Ada parla per Leo., Ada parla di Leo., Ada parla con Leo.]
      answer: Ada parla con Leo.
      hint: meaning
      wrongHints: { Ada parla di Leo.: di, Ada parla per Leo.: per }
      explanation: Ada parla con Leo. «Con» vuol dire «insieme a».
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: Sara deve ricevere un pacco. Quale frase lo dice?
      options: [Il pacco è per Sara., Il pacco parte da Sara.]
      answer: Il pacco è per Sara.
      hint: meaning
      wrongHints: { Il pacco parte da Sara.: da }
      explanation: Il pacco è per Sara. «Per» dice chi lo deve ricevere.
    - id: 311
      type: choice
      instruction: choose-sentence
      prompt: Il viaggio comincia a Roma. Quale frase lo dice?
      options: [Il treno parte da Roma., Il treno parte per Roma.]
      answer: Il treno parte da Roma.
      hint: meaning
      wrongHints: { Il treno parte per Roma.: per }
      explanation: Il treno parte da Roma. «Da» dice il punto di partenza.
    - id: 312
      type: choice
      instruction: choose-sentence
      prompt: La bici appartiene a Omar. Quale frase lo dice?
      options: [Uso la bici di Omar., Vado in bici da Omar., Vado in bici con Omar.]
      answer: Uso la bici di Omar.
      hint: meaning
      wrongHints: { Vado in bici da Omar.: da, Vado in bici con Omar.: con }
      explanation: La bici di Omar. «Di» dice a chi appartiene la bici.
