title: Gli avverbi
order: 2
picture: snail
restsOn: [g2-adjectives, g3-conjugation]
rule: L'avverbio dice come, quando, dove o quanto. Di solito si lega a un verbo, ma può rafforzare anche un aggettivo. Non cambia al femminile o al plurale.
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
  verb: Hai scelto il verbo. Ora cerca la parola che dice come, quando, dove o quanto.
  noun: "Qui hai scelto un nome: ha il singolare e il plurale. L'avverbio resta uguale."
  preposition: "Hai scelto una preposizione: introduce un nome. L'avverbio si lega al verbo da solo."
  one-word: Trova il verbo. Quale parola, da sola, dice come, quando, dove o quanto?
  how: Trova il verbo. Quale parola dice in che modo si fa l'azione?
  quoted: Guarda la parola tra virgolette. Dice come, quando, dove o quanto?
  each-sentence: Trova l'avverbio di ogni frase. Dice come, quando, dove o quanto?
  with-noun: 'Qui «troppo» accompagna un nome: è un aggettivo. Cerca dove si lega al verbo.'
  how-when-where: Guarda la parola tra virgolette. Dice come, quando o dove?
  when-where-amount: Guarda la parola tra virgolette. Dice quando, dove o quanto?
  when-or-where: Guarda una parola alla volta. Dice quando o dove?
  how-or-amount: Guarda una parola alla volta. Dice come o quanto?
lessons:
  1:
    schema:
      - sign: avverbio
        term: avverbio
        test: Dice come? Puoi dire «in modo…»? Spesso finisce in «-mente».
        example: 'Parla <sinceramente:avverbio>: in modo sincero.'
      - sign: aggettivo
        term: aggettivo
        test: "Dice com'è un nome. Aggiungi «-mente»: nasce l'avverbio."
        example: certo, <certa:aggettivo>, certa<mente>
      - sign: nome
        term: nome
        test: Puoi metterci «il» davanti? Allora non è un avverbio.
        example: il <dente:nome>, il <momento:nome>
    steps:
      - lapis: Come cammina il cervo? In modo tranquillo. Lo dico con una parola.
        show: 'Il cervo cammina

          in modo <tranquillo>.'
        picture: deer
        silent: yes
      - lapis: "Metto l'aggettivo al femminile: «tranquilla»."
        show: "Il cervo cammina\ntranquill<a>…"
        picture: deer
        silent: yes
      - lapis: "Aggiungo «-mente». Ecco l'avverbio: dice come cammina."
        show: 'Il cervo cammina

          <tranquillamente:avverbio>.'
        picture: deer
    practice:
      lapis: Ora prova tu. Come saluta Ugo? Tocca «educatamente».
      type: tapWord
      prompt: Ugo saluta educatamente il cliente.
      options: [Ugo, saluta, educatamente, il, cliente]
      answer: educatamente
      explanation: '«Educatamente» vuol dire in modo educato: è un avverbio.'
      signs: { educatamente: avverbio, saluta: verbo }
  2:
    schema:
      - picture: person-running
        term: avverbio di modo
        test: "Di' il verbo e chiedi: come?"
        example: Cammino <piano:avverbio>.
      - picture: alarm-clock
        term: avverbio di tempo
        test: 'Chiedi: quando? Ogni quanto tempo?'
        example: Parto <oggi:avverbio>.
      - picture: round-pushpin
        term: avverbio di luogo
        test: 'Chiedi: dove?'
        example: Aspetto <fuori:avverbio>.
      - picture: balance-scale
        term: avverbio di quantità
        test: 'Chiedi: quanto?'
        example: Rido <tanto:avverbio>.
    steps:
      - lapis: Trovo il verbo, «gioca». Poi gli faccio le domande.
        show: Il cane <gioca:verbo> fuori.
        picture: dog
      - lapis: Gioca come? Quando? Quanto? Non lo dice. Gioca dove? Fuori!
        show: 'Il cane <gioca:verbo> <fuori>.

          <dove?>'
        picture: dog
        silent: yes
      - lapis: '«Fuori» risponde a «dove?»: è un avverbio di luogo.'
        show: 'Il cane gioca <fuori:avverbio>.

          avverbio di luogo'
        picture: dog
        silent: yes
    practice:
      lapis: 'Ora prova tu. Lia arriva quando? Oggi: tocca «Di tempo».'
      type: choice
      prompt: 'Lia arriva oggi.

        Che avverbio è «oggi»?'
      options: [Di luogo, Di tempo, Di modo]
      answer: Di tempo
      explanation: '«Oggi» dice quando arriva Lia: è un avverbio di tempo.'
      signs: { oggi: avverbio, arriva: verbo }
      look: [oggi]
  3:
    schema:
      - sign: aggettivo
        term: aggettivo
        test: Va con un nome. Al plurale cambia?
        example: Il treno <lento:aggettivo>, i treni <lenti:aggettivo>.
      - sign: avverbio
        term: avverbio
        test: Va con un verbo. Al plurale resta uguale?
        example: Lui mangia <poco:avverbio>, loro mangiano <poco:avverbio>.
      - picture: flexed-biceps
        term: avverbio con un aggettivo
        test: Rafforza un aggettivo e resta uguale?
        example: Un lago <tanto:avverbio> bello, due laghi <tanto:avverbio> belli.
    steps:
      - lapis: Qui «molto» c'è due volte. È aggettivo o avverbio?
        show: 'Ugo ride <molto>.

          Ugo ha <molto> spazio.'
      - lapis: Provo il plurale. Il primo resta uguale, il secondo cambia.
        show: 'Loro ridono <molto>.

          Loro hanno molt<i> spazi.'
      - lapis: Quello che resta uguale è un avverbio. Quello che cambia è un aggettivo.
        show: 'Ugo <ride:verbo> <molto:avverbio>.

          Ugo ha <molto:aggettivo> <spazio:nome>.'
        silent: yes
    practice:
      lapis: 'Ora prova tu. «Le zie parlano poco»: resta uguale. Tocca «Un avverbio».'
      type: choice
      prompt: "La zia parla poco.\nChe cos'è «poco»?"
      options: [Un aggettivo, Un avverbio]
      answer: Un avverbio
      explanation: '«Poco» si lega al verbo e al plurale resta uguale: è un avverbio.'
      signs: { poco: avverbio, parla: verbo }
      look: [poco]
levels:
  1:
    - id: 101
      type: tapWord
      instruction: tap-adverb
      picture: turtle
      prompt: La tartaruga attraversa lentamente il giardino.
      say: La tartaruga attraversa lentamente il giardino.
      options: [La, tartaruga, attraversa, lentamente, il, giardino]
      answer: lentamente
      hint: how
      clue: Attraversa in modo lento. Quale parola lo dice?
      clueMarks: [attraversa]
      explanation: '«Lentamente» dice come la tartaruga attraversa il giardino: è un avverbio.'
      signs: { lentamente: avverbio, attraversa: verbo }
    - id: 102
      type: sort
      instruction: sort-words
      prompt: Avverbio o aggettivo?
      groups: [Avverbi, Aggettivi]
      options: [dolce, allegramente, dolcemente, allegro]
      answer: [dolcemente, allegramente]
      hint: ending
      clue: '«Allegro», «allegramente»: dove posso togliere «-mente»?'
      clueMarks: [allegro, allegra<mente>]
      explanation: '«Dolcemente» e «allegramente» sono avverbi. Nascono dagli aggettivi «dolce» e «allegro».'
      signs: { allegramente: avverbio, dolcemente: avverbio, allegro: aggettivo }
    - id: 103
      type: tapWord
      instruction: tap-adverb
      prompt: Amina risponde gentilmente al vicino.
      options: [Amina, risponde, gentilmente, al, vicino]
      answer: gentilmente
      hint: how
      wrongHints: { vicino: noun }
      clue: Risponde a chi? Al vicino. E come gli risponde?
      clueMarks: [risponde]
      explanation: '«Gentilmente» dice come risponde Amina: è un avverbio.'
      signs: { gentilmente: avverbio, risponde: verbo }
    - id: 104
      type: syllable
      instruction: build-adverb
      prompt: La guida parla in modo chiaro. Come parla?
      options: [te, men, chia, ra]
      answer: [chia, ra, men, te]
      hint: ending
      clue: «Chiaro» al femminile è «chiara». Che cosa aggiungo?
      clueMarks: [chiaro]
      explanation: Da «chiara» più «-mente» nasce «chiaramente», cioè in modo chiaro.
      signs: { parla: verbo, chiaro: aggettivo }
    - id: 105
      type: tapWord
      instruction: tap-adverb
      prompt: Il gatto grigio entra silenziosamente in cucina.
      options: [Il, gatto, grigio, entra, silenziosamente, in, cucina]
      answer: silenziosamente
      hint: how
      wrongHints: { grigio: noun-or-verb }
      clue: «Grigio» dice com'è il gatto. In che modo entra?
      clueMarks: [entra]
      explanation: '«Silenziosamente» dice come entra il gatto: è un avverbio.'
      signs: { silenziosamente: avverbio, entra: verbo }
    - id: 106
      type: sort
      instruction: sort-words
      prompt: Avverbio o nome?
      groups: [Avverbi, Nomi]
      options: [serpente, movimento, pavimento, facilmente]
      answer: [facilmente]
      hint: ending
      clue: Dico «il pavimento». Davanti a quali parole va «il»?
      clueMarks: [pavimento]
      explanation: Solo «facilmente» è un aggettivo più «-mente». Le altre parole sono nomi.
      signs: { facilmente: avverbio, pavimento: nome }
    - id: 107
      type: tapWord
      instruction: tap-adverb
      prompt: Gli alunni ascoltano attentamente una storia divertente.
      options: [Gli, alunni, ascoltano, attentamente, una, storia, divertente]
      answer: attentamente
      hint: how
      wrongHints: { divertente: noun-or-verb }
      clue: "«Divertente» dice com'è la storia. In che modo ascoltano?"
      clueMarks: [ascoltano]
      explanation: '«Attentamente» dice come ascoltano gli alunni. «Divertente» invece è un aggettivo.'
      signs: { attentamente: avverbio, divertente: aggettivo }
    - id: 108
      type: syllable
      instruction: build-adverb
      prompt: Quale avverbio vuol dire «in modo breve»?
      look: [breve]
      options: [ve, te, bre, men]
      answer: [bre, ve, men, te]
      hint: ending
      clue: Prima dico tutto «breve». Che cosa aggiungo in fondo?
      clueMarks: [breve]
      explanation: Da «breve» più «-mente» nasce «brevemente», cioè con poche parole.
      signs: { breve: aggettivo }
    - id: 109
      type: tapWord
      instruction: tap-adverb
      prompt: Il torrente scorre rapidamente tra i sassi.
      options: [Il, torrente, scorre, rapidamente, tra, i, sassi]
      answer: rapidamente
      hint: how
      wrongHints: { torrente: noun }
      clue: «Torrente» è un nome. In che modo scorre?
      clueMarks: [scorre]
      explanation: '«Rapidamente» dice come scorre il torrente: è un avverbio.'
      signs: { rapidamente: avverbio, scorre: verbo }
    - id: 110
      type: sort
      instruction: sort-words
      prompt: Quali sono avverbi e quali aggettivi?
      groups: [Avverbi, Aggettivi]
      options: [tristemente, liberamente, trasparente, felicemente]
      answer: [felicemente, tristemente, liberamente]
      hint: ending
      clue: 'Tolgo «-mente»: resta «triste». Posso farlo con tutte?'
      clueMarks: [triste<mente>]
      explanation: Le tre parole in «-mente» sono avverbi. «Trasparente» è un aggettivo.
      signs: { tristemente: avverbio, trasparente: aggettivo }
    - id: 111
      type: tapWord
      instruction: tap-adverb
      picture: window
      prompt: Improvvisamente il vento apre la finestra.
      say: Improvvisamente il vento apre la finestra.
      options: [Improvvisamente, il, vento, apre, la, finestra]
      answer: Improvvisamente
      hint: how
      clue: Apre in modo improvviso. Quale parola lo dice?
      clueMarks: [apre]
      explanation: '«Improvvisamente» vuol dire in modo improvviso: è un avverbio.'
      signs: { Improvvisamente: avverbio, apre: verbo }
    - id: 112
      type: syllable
      instruction: build-adverb
      prompt: Dall'aggettivo «giusto» nasce un avverbio. Qual è?
      look: [giusto]
      options: [sta, men, giu, te]
      answer: [giu, sta, men, te]
      hint: ending
      clue: «Giusto» al femminile è «giusta». Che cosa aggiungo?
      clueMarks: [giusto]
      explanation: Da «giusta» più «-mente» nasce «giustamente», cioè in modo giusto.
      signs: { giusto: aggettivo }
  2:
    - id: 201
      type: choice
      instruction: choose-answer
      prompt: 'Domani andremo al museo.

        Che avverbio è «domani»?'
      look: [domani]
      options: [Di luogo, Di tempo, Di modo]
      answer: Di tempo
      hint: how-when-where
      wrongHints: { Di luogo: place, Di modo: manner }
      clue: '«Domani» è come «fra un giorno». A quale domanda risponde?'
      clueMarks: [andremo]
      explanation: '«Domani» dice quando andremo al museo: è un avverbio di tempo.'
      signs: { Domani: avverbio, andremo: verbo }
    - id: 202
      type: sort
      instruction: sort-words
      prompt: Avverbio di tempo o di luogo?
      groups: [Di tempo, Di luogo]
      options: [adesso, laggiù, qui, ieri]
      answer: [ieri, adesso]
      hint: when-or-where
      clue: '«Vieni adesso», «vieni qui»: quale dice quando?'
      clueMarks: [adesso, qui]
      explanation: '«Ieri» e «adesso» dicono quando. «Qui» e «laggiù» dicono dove.'
      signs: { adesso: avverbio, qui: avverbio }
    - id: 203
      type: tapWord
      instruction: tap-adverb
      picture: guitar
      prompt: Mio cugino suona bene la chitarra.
      say: Mio cugino suona bene la chitarra.
      options: [Mio, cugino, suona, bene, la, chitarra]
      answer: bene
      hint: ask-verb
      wrongHints: { suona: verb }
      clue: Suona che cosa? La chitarra. E come suona?
      clueMarks: [suona]
      explanation: '«Bene» dice come suona mio cugino: è un avverbio di modo.'
      signs: { bene: avverbio, suona: verbo }
    - id: 204
      type: choice
      instruction: choose-answer
      prompt: 'Il falco ha il nido lassù.

        Che avverbio è «lassù»?'
      look: [lassù]
      options: [Di tempo, Di quantità, Di luogo]
      answer: Di luogo
      hint: when-where-amount
      wrongHints: { Di tempo: time, Di quantità: amount }
      clue: «Lassù» è come «in cima». A quale domanda risponde?
      clueMarks: [ha il nido]
      explanation: '«Lassù» dice dove il falco ha il nido: è un avverbio di luogo.'
      signs: { lassù: avverbio }
    - id: 205
      type: tapWord
      instruction: tap-adverb
      picture: train
      prompt: La nonna prende spesso il treno.
      say: La nonna prende spesso il treno.
      options: [La, nonna, prende, spesso, il, treno]
      answer: spesso
      hint: ask-verb
      wrongHints: { prende: verb }
      clue: 'Quale parola dice ogni quanto la nonna prende il treno?'
      clueMarks: [prende]
      explanation: '«Spesso» dice quando la nonna prende il treno, cioè tante volte: è un avverbio di tempo.'
      signs: { spesso: avverbio, prende: verbo }
    - id: 206
      type: sort
      instruction: sort-words
      prompt: Avverbio di modo o di quantità?
      groups: [Di modo, Di quantità]
      options: [volentieri, abbastanza, velocemente, male]
      answer: [male, volentieri, velocemente]
      hint: how-or-amount
      clue: '«Dormo male», «dormo abbastanza»: quale dice quanto?'
      clueMarks: [male, abbastanza]
      explanation: '«Male», «volentieri» e «velocemente» dicono come. «Abbastanza» dice quanto.'
      signs: { male: avverbio, abbastanza: avverbio }
    - id: 207
      type: choice
      instruction: choose-answer
      prompt: 'Questa valigia pesa troppo.

        Che avverbio è «troppo»?'
      look: [troppo]
      options: [Di modo, Di quantità, Di tempo, Di luogo]
      answer: Di quantità
      hint: quoted
      wrongHints: { Di tempo: time, Di luogo: place, Di modo: manner }
      clue: '«Pesa troppo», «pesa poco»: a quale domanda rispondono?'
      clueMarks: [pesa]
      explanation: '«Troppo» dice quanto pesa la valigia: è un avverbio di quantità.'
      signs: { troppo: avverbio, pesa: verbo }
    - id: 208
      type: tapWord
      instruction: tap-adverb
      picture: dog-face
      prompt: Il cucciolo lascia ovunque i suoi giochi.
      say: Il cucciolo lascia ovunque i suoi giochi.
      options: [Il, cucciolo, lascia, ovunque, i, suoi, giochi]
      answer: ovunque
      hint: ask-verb
      wrongHints: { lascia: verb }
      clue: Lascia che cosa? I giochi. E dove li lascia?
      clueMarks: [lascia]
      explanation: '«Ovunque» dice dove il cucciolo lascia i giochi: è un avverbio di luogo.'
      signs: { ovunque: avverbio, lascia: verbo }
    - id: 209
      type: choice
      instruction: choose-answer
      prompt: 'Il nonno guida adagio.

        Che avverbio è «adagio»?'
      look: [adagio]
      options: [Di luogo, Di quantità, Di modo, Di tempo]
      answer: Di modo
      hint: quoted
      wrongHints: { Di tempo: time, Di luogo: place, Di quantità: amount }
      clue: '«Adagio» vuol dire «senza fretta». A quale domanda risponde?'
      clueMarks: [guida]
      explanation: '«Adagio» dice come guida il nonno, cioè lentamente: è un avverbio di modo.'
      signs: { adagio: avverbio, guida: verbo }
    - id: 210
      type: sort
      instruction: sort-words
      prompt: L'avverbio dice il luogo o il tempo?
      groups: [Di luogo, Di tempo]
      options: [tardi, dappertutto, stasera, sempre]
      answer: [dappertutto]
      hint: when-or-where
      clue: '«Gioco stasera», «gioco dappertutto»: quale dice dove?'
      clueMarks: [stasera, dappertutto]
      explanation: '«Dappertutto» dice dove. «Sempre», «tardi» e «stasera» dicono quando.'
      signs: { stasera: avverbio, dappertutto: avverbio }
    - id: 211
      type: tapWord
      instruction: tap-adverb
      picture: bird
      prompt: Il mio canarino mangia poco.
      say: Il mio canarino mangia poco.
      options: [Il, mio, canarino, mangia, poco]
      answer: poco
      hint: ask-verb
      wrongHints: { mangia: verb }
      clue: «Mio» dice di chi è. Quanto mangia il canarino?
      clueMarks: [mangia]
      explanation: '«Poco» dice quanto mangia il canarino: è un avverbio di quantità.'
      signs: { poco: avverbio, mangia: verbo }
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
      hint: each-sentence
      wrongHints:
        { Il fornaio lavora molto.: amount, Il fornaio abita qui.: place, Il fornaio impasta bene.: manner }
      clue: «Abita qui» dice dove. Quale frase dice quando?
      clueMarks: [qui]
      explanation: '«Presto» dice quando si alza il fornaio: è un avverbio di tempo.'
      signs: { presto: avverbio }
  3:
    - id: 301
      type: choice
      instruction: choose-answer
      prompt: "Il postino bussa forte.

        Che cos'è «forte»?"
      look: [forte]
      options: [Un avverbio, Un aggettivo]
      answer: Un avverbio
      hint: noun-or-verb
      wrongHints: { Un aggettivo: plural-test }
      clue: '«I postini bussano forte»: «forte» è cambiato?'
      clueMarks: [bussa]
      explanation: '«Forte» si lega al verbo e dice come bussa il postino: è un avverbio.'
      signs: { forte: avverbio, bussa: verbo }
    - id: 302
      type: sort
      instruction: sort-sentences
      prompt: La parola tra virgolette è avverbio o aggettivo?
      groups: [Avverbio, Aggettivo]
      options: [Ho «molto» sonno., C'è «poco» pane., Ada dorme «poco»., Leo studia «molto».]
      answer: [Leo studia «molto»., Ada dorme «poco».]
      hint: noun-or-verb
      clue: 'Metti «pasta» al posto di «pane»: «poco» cambia?'
      clueMarks:
        - pane
      explanation: 'Con i verbi, «molto» e «poco» sono avverbi. Con i nomi «sonno» e «pane» sono aggettivi.'
      signs: { dorme «<poco>»: avverbio, «<poco>» pane: aggettivo }
    - id: 303
      type: tapWord
      instruction: tap-adverb
      prompt: Molti bambini parlano piano in biblioteca.
      options: [Molti, bambini, parlano, piano, in, biblioteca]
      answer: piano
      hint: one-word
      wrongHints: { Molti: noun-or-verb, parlano: verb, bambini: noun, biblioteca: noun, in: preposition }
      clue: «Molti» va con «bambini». In che modo parlano?
      clueMarks: [parlano]
      explanation: '«Piano» dice come parlano: è un avverbio. «Molti» accompagna il nome «bambini».'
      signs: { piano: avverbio, Molti: aggettivo }
    - id: 304
      type: choice
      instruction: choose-answer
      prompt: "Un vento forte piega i rami.

        Che cos'è «forte»?"
      look: [forte]
      options: [Un avverbio, Un aggettivo]
      answer: Un aggettivo
      hint: noun-or-verb
      wrongHints: { Un avverbio: plural-test }
      clue: 'Al plurale: «I venti forti». La parola è cambiata?'
      clueMarks: [vento]
      explanation: '«Forte» descrive il nome «vento»: è un aggettivo.'
      signs: { forte: aggettivo, vento: nome }
    - id: 305
      type: tapWord
      instruction: tap-adverb
      prompt: Con poca luce il nonno legge male.
      options: [Con, poca, luce, il, nonno, legge, male]
      answer: male
      hint: one-word
      wrongHints: { poca: noun-or-verb, legge: verb, luce: noun, nonno: noun, Con: preposition }
      clue: «Poca» va con «luce». In che modo legge il nonno?
      clueMarks: [legge]
      explanation: '«Male» dice come legge il nonno: è un avverbio. «Poca» accompagna il nome «luce».'
      signs: { male: avverbio, poca: aggettivo }
    - id: 306
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «troppo» è un avverbio?
      look: [troppo]
      options: [Hai messo troppo zucchero., Qui c'è troppo rumore., Quel cane abbaia troppo.]
      answer: Quel cane abbaia troppo.
      hint: noun-or-verb
      wrongHints: { Hai messo troppo zucchero.: with-noun, Qui c'è troppo rumore.: with-noun }
      clue: '«Troppo» va con «zucchero», «rumore», «abbaia». Qual è il verbo?'
      clueMarks: [zucchero, rumore, abbaia]
      explanation: 'In «abbaia troppo», la parola «troppo» si lega al verbo: è un avverbio.'
      signs: { abbaia <troppo>: avverbio }
    - id: 307
      type: sort
      instruction: sort-sentences
      prompt: Tra virgolette c'è un avverbio o un aggettivo?
      groups: [Avverbio, Aggettivo]
      options: [È un paese «vicino»., Noi abitiamo «vicino»., Ecco un ramo «basso»., Ho un cane «veloce».]
      answer: [Noi abitiamo «vicino».]
      hint: noun-or-verb
      clue: '«Due paesi vicini», «io abito vicino»: dove cambia la parola?'
      clueMarks: [paese, abitiamo]
      explanation: 'Con il verbo «abitiamo», «vicino» è un avverbio. Gli aggettivi descrivono un nome.'
      signs: { abitiamo «<vicino>»: avverbio, paese «<vicino>»: aggettivo }
    - id: 308
      type: choice
      instruction: choose-answer
      prompt: "Le zie viaggiano tanto.

        Che cos'è «tanto»?"
      look: [tanto]
      options: [Un avverbio, Un aggettivo]
      answer: Un avverbio
      hint: noun-or-verb
      wrongHints: { Un aggettivo: plural-test }
      clue: '«La zia viaggia tanto»: «tanto» è cambiato?'
      clueMarks: [viaggiano]
      explanation: '«Tanto» si lega al verbo e dice quanto viaggiano le zie: è un avverbio.'
      signs: { tanto: avverbio, viaggiano: verbo }
    - id: 309
      type: tapWord
      instruction: tap-adverb
      prompt: Le rondini volano lontano, verso paesi caldi.
      options: [Le, rondini, volano, lontano, verso, paesi, caldi]
      answer: lontano
      hint: one-word
      wrongHints: { caldi: noun-or-verb, volano: verb, rondini: noun, paesi: noun, verso: preposition }
      clue: '«Caldi» va con «paesi». Dove volano le rondini? Basta una parola.'
      clueMarks: [volano]
      explanation: '«Lontano» dice dove volano le rondini: è un avverbio. «Caldi» descrive il nome «paesi».'
      signs: { lontano: avverbio, caldi: aggettivo }
    - id: 310
      type: choice
      instruction: choose-sentence
      prompt: In quale frase «chiaro» è un aggettivo?
      look: [chiaro]
      options: [La maestra parla chiaro., Scelgo un colore chiaro.]
      answer: Scelgo un colore chiaro.
      hint: noun-or-verb
      wrongHints: { La maestra parla chiaro.: plural-test }
      clue: '«Parlano chiaro», «colori chiari»: dove cambia?'
      clueMarks: [parla, colore]
      explanation: 'In «un colore chiaro», la parola «chiaro» descrive il nome «colore»: è un aggettivo.'
      signs: { colore <chiaro>: aggettivo, parla <chiaro>: avverbio }
    - id: 311
      type: sort
      instruction: sort-sentences
      prompt: Avverbio o aggettivo? Guarda la parola tra virgolette.
      groups: [Avverbio, Aggettivo]
      options: [Mangio un uovo «sodo»., Loro lavorano «sodo»., Tu ridi «tanto»., Noi urliamo «forte».]
      answer: [Loro lavorano «sodo»., Tu ridi «tanto»., Noi urliamo «forte».]
      hint: noun-or-verb
      clue: '«Due uova sode», «lui lavora sodo»: dove cambia?'
      clueMarks: [uovo, lavorano]
      explanation: In «uovo sodo» la parola descrive un nome. Nelle altre frasi si lega al verbo.
      signs: { uovo «<sodo>»: aggettivo, lavorano «<sodo>»: avverbio }
    - id: 312
      type: tapWord
      instruction: tap-adverb
      prompt: Queste fragole rosse sono molto dolci.
      options: [Queste, fragole, rosse, sono, molto, dolci]
      answer: molto
      hint: plural-test
      wrongHints: { rosse: noun-or-verb, dolci: noun-or-verb, fragole: noun }
      clue: Dillo di una fragola sola. Quale parola resta uguale?
      clueMarks:
        - fragole
      explanation: "«Molto» rafforza l'aggettivo «dolci» e non cambia al plurale: è un avverbio."
      signs: { molto: avverbio, dolci: aggettivo }
