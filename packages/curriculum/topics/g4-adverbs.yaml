title: Gli avverbi
order: 2
picture: snail
rule: L'avverbio dice come, quando, dove o quanto avviene un'azione. Non cambia al femminile o al plurale. Molti avverbi di modo finiscono in «-mente».
example: La lumaca avanza lentamente. «Lentamente» dice come avanza.
instructions:
  tap-adverb: Tocca l'avverbio.
  build-adverb: Forma l'avverbio con le sillabe.
hints:
  ending: Molti avverbi hanno due parti. Prima c'è un aggettivo, poi c'è «-mente».
  ask-verb: 'Trova il verbo. Poi chiediti: come, quando, dove o quanto?'
  manner: Un avverbio di modo risponde a «come?». Qui la domanda è un'altra.
  time: Un avverbio di tempo risponde a «quando?». Qui la domanda è un'altra.
  place: Un avverbio di luogo risponde a «dove?». Qui la domanda è un'altra.
  amount: Un avverbio di quantità risponde a «quanto?». Qui la domanda è un'altra.
  noun-or-verb: Guarda a quale parola si lega. L'aggettivo va con un nome, l'avverbio no.
  plural-test: Prova a cambiare singolare e plurale. L'aggettivo cambia, l'avverbio resta uguale.
  which-question: Guarda una parola alla volta. Dice come, quando, dove o quanto?
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-adverb
      prompt: La tartaruga attraversa lentamente il giardino.
      options: [La, tartaruga, attraversa, lentamente, il, giardino]
      answer: lentamente
      hint: ending
      explanation: '«Lentamente» dice come la tartaruga attraversa il giardino: è un avverbio.'
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Avverbio o aggettivo?
      groups: [Avverbi, Aggettivi]
      options: [dolce, allegramente, dolcemente, allegro]
      answer: [dolcemente, allegramente]
      hint: ending
      explanation: '«Dolcemente» e «allegramente» sono avverbi. Nascono dagli aggettivi «dolce» e «allegro».'
    - id: 103
      type: tapWord
      instruction: tap-adverb
      prompt: Amina risponde gentilmente al vicino.
      options: [Amina, risponde, gentilmente, al, vicino]
      answer: gentilmente
      hint: ending
      explanation: '«Gentilmente» dice come risponde Amina: è un avverbio.'
    - id: 104
      type: syllable
      instruction: build-adverb
      prompt: La guida parla in modo chiaro. Come parla?
      options: [te, men, chia, ra]
      answer: [chia, ra, men, te]
      hint: ending
      explanation: Da «chiara» più «-mente» nasce «chiaramente», cioè in modo chiaro.
    - id: 105
      type: tapWord
      instruction: tap-adverb
      prompt: Il gatto grigio entra silenziosamente in cucina.
      options: [Il, gatto, grigio, entra, silenziosamente, in, cucina]
      answer: silenziosamente
      hint: ending
      explanation: '«Silenziosamente» dice come entra il gatto: è un avverbio.'
    - id: 106
      type: sort
      instruction: sort-words
      prompt: Avverbio o nome?
      groups: [Avverbi, Nomi]
      options: [serpente, movimento, pavimento, facilmente]
      answer: [facilmente]
      hint: ending
      explanation: Solo «facilmente» è un aggettivo più «-mente». Le altre parole sono nomi.
    - id: 107
      type: tapWord
      instruction: tap-adverb
      prompt: Gli alunni ascoltano attentamente una storia divertente.
      options: [Gli, alunni, ascoltano, attentamente, una, storia, divertente]
      answer: attentamente
      hint: ending
      explanation: '«Attentamente» dice come ascoltano gli alunni. «Divertente» invece è un aggettivo.'
    - id: 108
      type: syllable
      instruction: build-adverb
      prompt: Quale avverbio vuol dire «in modo breve»?
      options: [ve, te, bre, men]
      answer: [bre, ve, men, te]
      hint: ending
      explanation: Da «breve» più «-mente» nasce «brevemente», cioè con poche parole.
    - id: 109
      type: tapWord
      instruction: tap-adverb
      prompt: Il torrente scorre rapidamente tra i sassi.
      options: [Il, torrente, scorre, rapidamente, tra, i, sassi]
      answer: rapidamente
      hint: ending
      explanation: '«Rapidamente» dice come scorre il torrente: è un avverbio.'
    - id: 110
      type: sort
      instruction: sort-words
      prompt: Quali sono avverbi e quali aggettivi?
      groups: [Avverbi, Aggettivi]
      options: [tristemente, liberamente, trasparente, felicemente]
      answer: [felicemente, tristemente, liberamente]
      hint: ending
      explanation: Le tre parole in «-mente» sono avverbi. «Trasparente» è un aggettivo.
    - id: 111
      type: tapWord
      instruction: tap-adverb
      prompt: Improvvisamente il vento apre la finestra.
      options: [Improvvisamente, il, vento, apre, la, finestra]
      answer: Improvvisamente
      hint: ending
      explanation: '«Improvvisamente» vuol dire in modo improvviso: è un avverbio.'
    - id: 112
      type: syllable
      instruction: build-adverb
      prompt: Dall'aggettivo «giusto» nasce un avverbio. Qual è?
      options: [sta, men, giu, te]
      answer: [giu, sta, men, te]
      hint: ending
      explanation: Da «giusta» più «-mente» nasce «giustamente», cioè in modo giusto.
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: "Domani andremo al museo.\nChe avverbio è «domani»?"
      options: [Di luogo, Di tempo, Di modo]
      answer: Di tempo
      hint: ask-verb
      wrongHints: { Di luogo: place, Di modo: manner }
      explanation: '«Domani» dice quando andremo al museo: è un avverbio di tempo.'
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Avverbio di tempo o di luogo?
      groups: [Di tempo, Di luogo]
      options: [adesso, laggiù, qui, ieri]
      answer: [ieri, adesso]
      hint: which-question
      explanation: '«Ieri» e «adesso» dicono quando. «Qui» e «laggiù» dicono dove.'
    - id: 203
      type: tapWord
      instruction: tap-adverb
      prompt: Mio cugino suona bene la chitarra.
      options: [Mio, cugino, suona, bene, la, chitarra]
      answer: bene
      hint: ask-verb
      explanation: '«Bene» dice come suona mio cugino: è un avverbio di modo.'
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: "Il falco ha il nido lassù.\nChe avverbio è «lassù»?"
      options: [Di tempo, Di quantità, Di luogo]
      answer: Di luogo
      hint: ask-verb
      wrongHints: { Di tempo: time, Di quantità: amount }
      explanation: '«Lassù» dice dove il falco ha il nido: è un avverbio di luogo.'
    - id: 205
      type: tapWord
      instruction: tap-adverb
      prompt: La nonna prende spesso il treno.
      options: [La, nonna, prende, spesso, il, treno]
      answer: spesso
      hint: ask-verb
      explanation: '«Spesso» dice quando la nonna prende il treno, cioè tante volte: è un avverbio di tempo.'
    - id: 206
      type: sort
      instruction: sort-words
      prompt: Avverbio di modo o di quantità?
      groups: [Di modo, Di quantità]
      options: [volentieri, abbastanza, velocemente, male]
      answer: [male, volentieri, velocemente]
      hint: which-question
      explanation: '«Male», «volentieri» e «velocemente» dicono come. «Abbastanza» dice quanto.'
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: "Questa valigia pesa troppo.\nChe avverbio è «troppo»?"
      options: [Di modo, Di quantità, Di tempo, Di luogo]
      answer: Di quantità
      hint: ask-verb
      wrongHints: { Di tempo: time, Di luogo: place, Di modo: manner }
      explanation: '«Troppo» dice quanto pesa la valigia: è un avverbio di quantità.'
    - id: 208
      type: tapWord
      instruction: tap-adverb
      prompt: Il cucciolo lascia ovunque i suoi giochi.
      options: [Il, cucciolo, lascia, ovunque, i, suoi, giochi]
      answer: ovunque
      hint: ask-verb
      explanation: '«Ovunque» dice dove il cucciolo lascia i giochi: è un avverbio di luogo.'
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: "Il nonno guida adagio.\nChe avverbio è «adagio»?"
      options: [Di luogo, Di quantità, Di modo, Di tempo]
      answer: Di modo
      hint: ask-verb
      wrongHints: { Di tempo: time, Di luogo: place, Di quantità: amount }
      explanation: '«Adagio» dice come guida il nonno, cioè lentamente: è un avverbio di modo.'
    - id: 210
      type: sort
      instruction: sort-words
      prompt: L'avverbio dice il luogo o il tempo?
      groups: [Di luogo, Di tempo]
      options: [tardi, dappertutto, stasera, sempre]
      answer: [dappertutto]
      hint: which-question
      explanation: '«Dappertutto» dice dove. «Sempre», «tardi» e «stasera» dicono quando.'
    - id: 211
      type: tapWord
      instruction: tap-adverb
      prompt: Il mio canarino mangia poco.
      options: [Il, mio, canarino, mangia, poco]
      answer: poco
      hint: ask-verb
      explanation: '«Poco» dice quanto mangia il canarino: è un avverbio di quantità.'
    - id: 212
      type: choice
      instruction: choose-sentence
      prompt: Quale frase ha un avverbio di tempo?
      options:
        [
          Il fornaio si alza presto.,
          Il fornaio abita qui.,
          Il fornaio lavora molto.,
          Il fornaio impasta bene.,
        ]
      answer: Il fornaio si alza presto.
      hint: ask-verb
      wrongHints:
        { Il fornaio lavora molto.: amount, Il fornaio abita qui.: place, Il fornaio impasta bene.: manner }
      explanation: '«Presto» dice quando si alza il fornaio: è un avverbio di tempo.'
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Il postino bussa forte.\nChe cos'è «forte»?"
      options: [Un avverbio, Un aggettivo]
      answer: Un avverbio
      hint: noun-or-verb
      wrongHints: { Un aggettivo: plural-test }
      explanation: '«Forte» si lega al verbo e dice come bussa il postino: è un avverbio.'
    - id: 302
      type: sort
      instruction: sort-sentences
      prompt: La parola tra virgolette è avverbio o aggettivo?
      groups: [Avverbio, Aggettivo]
      options: [Ho «molto» sonno., C'è «poco» pane., Ada dorme «poco»., Leo studia «molto».]
      answer: [Leo studia «molto»., Ada dorme «poco».]
      hint: noun-or-verb
      explanation: Con «studia» e «dorme» sono avverbi. Con i nomi «sonno» e «pane» sono aggettivi.
    - id: 303
      type: tapWord
      instruction: tap-adverb
      prompt: Molti bambini parlano piano in biblioteca.
      options: [Molti, bambini, parlano, piano, in, biblioteca]
      answer: piano
      hint: noun-or-verb
      wrongHints: { Molti: plural-test }
      explanation: '«Piano» dice come parlano: è un avverbio. «Molti» accompagna il nome «bambini».'
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: "Un vento forte piega i rami.\nChe cos'è «forte»?"
      options: [Un avverbio, Un aggettivo]
      answer: Un aggettivo
      hint: noun-or-verb
      wrongHints: { Un avverbio: plural-test }
      explanation: '«Forte» descrive il nome «vento»: è un aggettivo.'
    - id: 305
      type: tapWord
      instruction: tap-adverb
      prompt: Con poca luce il nonno legge male.
      options: [Con, poca, luce, il, nonno, legge, male]
      answer: male
      hint: noun-or-verb
      wrongHints: { poca: plural-test }
      explanation: '«Male» dice come legge il nonno: è un avverbio. «Poca» accompagna il nome «luce».'
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «troppo» è un avverbio?
      options: [Hai messo troppo zucchero., Qui c'è troppo rumore., Quel cane abbaia troppo.]
      answer: Quel cane abbaia troppo.
      hint: noun-or-verb
      wrongHints: { Hai messo troppo zucchero.: plural-test, Qui c'è troppo rumore.: plural-test }
      explanation: 'In «abbaia troppo», la parola «troppo» si lega al verbo: è un avverbio.'
    - id: 307
      type: sort
      instruction: sort-sentences
      prompt: Tra virgolette c'è un avverbio o un aggettivo?
      groups: [Avverbio, Aggettivo]
      options: [È un paese «vicino»., Noi abitiamo «vicino»., Ecco un ramo «basso»., Ho un cane «veloce».]
      answer: [Noi abitiamo «vicino».]
      hint: noun-or-verb
      explanation: In «abitiamo vicino» c'è un avverbio. Nelle altre frasi la parola descrive un nome.
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: "Le zie viaggiano tanto.\nChe cos'è «tanto»?"
      options: [Un avverbio, Un aggettivo]
      answer: Un avverbio
      hint: noun-or-verb
      wrongHints: { Un aggettivo: plural-test }
      explanation: '«Tanto» si lega al verbo e dice quanto viaggiano le zie: è un avverbio.'
    - id: 309
      type: tapWord
      instruction: tap-adverb
      prompt: Le rondini volano lontano, verso paesi caldi.
      options: [Le, rondini, volano, lontano, verso, paesi, caldi]
      answer: lontano
      hint: noun-or-verb
      wrongHints: { caldi: plural-test }
      explanation: '«Lontano» dice dove volano le rondini: è un avverbio. «Caldi» descrive il nome «paesi».'
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «chiaro» è un aggettivo?
      options: [La maestra parla chiaro., Scelgo un colore chiaro.]
      answer: Scelgo un colore chiaro.
      hint: noun-or-verb
      wrongHints: { La maestra parla chiaro.: plural-test }
      explanation: 'In «un colore chiaro», la parola «chiaro» descrive il nome «colore»: è un aggettivo.'
    - id: 311
      type: sort
      instruction: sort-sentences
      prompt: Avverbio o aggettivo? Guarda la parola tra virgolette.
      groups: [Avverbio, Aggettivo]
      options: [Mangio un uovo «sodo»., Loro lavorano «sodo»., Tu ridi «tanto»., Noi urliamo «forte».]
      answer: [Loro lavorano «sodo»., Tu ridi «tanto»., Noi urliamo «forte».]
      hint: noun-or-verb
      explanation: In «uovo sodo» la parola descrive un nome. Nelle altre frasi si lega al verbo.
    - id: 312
      type: tapWord
      instruction: tap-adverb
      prompt: Queste fragole rosse sono molto dolci.
      options: [Queste, fragole, rosse, sono, molto, dolci]
      answer: molto
      hint: noun-or-verb
      wrongHints: { rosse: plural-test, dolci: plural-test }
      explanation: "«Molto» rafforza l'aggettivo «dolci» e non cambia al plurale: è un avverbio."
