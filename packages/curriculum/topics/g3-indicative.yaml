title: Il modo indicativo
order: 6
picture: alarm-clock
rule: Il modo indicativo racconta fatti certi. Il presente dice che cosa succede ora, il futuro che cosa succederà. Imperfetto, passato prossimo e passato remoto raccontano il passato.
example: Oggi canto, domani canterò. Un tempo cantavo, ho cantato, cantai.
instructions:
  gap-present: Metti il verbo al presente nello spazio.
  gap-imperfect: Metti il verbo all'imperfetto nello spazio.
  gap-future: Metti il verbo al futuro nello spazio.
  gap-recent: Metti il verbo al passato prossimo.
  gap-remote: Metti il verbo al passato remoto.
  choose-tense: Tocca il tempo del verbo.
hints:
  subject: Cerca chi fa l'azione. La fine del verbo cambia con la persona.
  other-person: 'Il verbo va con il soggetto: è «io», «tu», «lui», «lei», «noi», «voi» o «loro»?'
  tense: Guarda se il verbo ha una parola o due. Poi guarda come finisce.
  present: Il presente dice che cosa succede ora, come «io canto». Qui il tempo è un altro.
  imperfect: L'imperfetto è come «cantavo», «temevo», «sentivo». Qui il tempo è un altro.
  future: Il futuro dice che cosa succederà, come «io canterò». Qui il tempo è un altro.
  recent: Il passato prossimo ha due parole, come «ho cantato». Qui il tempo è un altro.
  remote: Il passato remoto è come «io cantai», «lui cantò». Qui il tempo è un altro.
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-present
      prompt: Io ___ la tavola.
      options: [apparecchio, apparecchi, apparecchia]
      answer: apparecchio
      hint: subject
      wrongHints: { apparecchi: other-person, apparecchia: other-person }
      explanation: Con «io» il presente di «apparecchiare» è «apparecchio».
    - id: 102
      type: gapDrag
      instruction: gap-present
      prompt: Noi ___ un castello di sabbia.
      options: [costruiscono, costruite, costruiamo]
      answer: costruiamo
      hint: subject
      wrongHints: { costruite: other-person, costruiscono: other-person }
      explanation: Con «noi» il presente di «costruire» è «costruiamo».
    - id: 103
      type: gapDrag
      instruction: gap-present
      prompt: Le rondini ___ nel cielo.
      options: [volate, volano, vola]
      answer: volano
      hint: subject
      wrongHints: { vola: other-person, volate: other-person }
      explanation: 'Le rondini sono tante, cioè «loro»: il presente è «volano».'
    - id: 104
      type: gapDrag
      instruction: gap-present
      prompt: Tu ___ un messaggio.
      options: [scrivo, scrivi, scrive]
      answer: scrivi
      hint: subject
      wrongHints: { scrive: other-person, scrivo: other-person }
      explanation: Con «tu» il presente di «scrivere» è «scrivi».
    - id: 105
      type: gapDrag
      instruction: gap-present
      prompt: Voi ___ in piscina.
      options: [nuotano, nuotiamo, nuotate]
      answer: nuotate
      hint: subject
      wrongHints: { nuotano: other-person, nuotiamo: other-person }
      explanation: Con «voi» il presente di «nuotare» è «nuotate».
    - id: 106
      type: gapDrag
      instruction: gap-present
      prompt: La maestra ___ una fiaba.
      options: [leggono, leggo, legge]
      answer: legge
      hint: subject
      wrongHints: { leggo: other-person, leggono: other-person }
      explanation: 'La maestra è «lei»: il presente di «leggere» è «legge».'
    - id: 107
      type: gapDrag
      instruction: gap-present
      prompt: Io e Samir ___ le scale.
      options: [saliamo, salite, salgono]
      answer: saliamo
      hint: subject
      wrongHints: { salgono: other-person, salite: other-person }
      explanation: 'Io e Samir siamo «noi»: il presente di «salire» è «saliamo».'
    - id: 108
      type: gapDrag
      instruction: gap-present
      prompt: Il gallo ___ all'alba.
      options: [canto, canta, cantano]
      answer: canta
      hint: subject
      wrongHints: { cantano: other-person, canto: other-person }
      explanation: 'Il gallo è uno solo, cioè «lui»: il presente è «canta».'
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «dormono»?
      options: [il cucciolo, io e Leo, i cuccioli]
      answer: i cuccioli
      hint: subject
      wrongHints: { il cucciolo: other-person, io e Leo: other-person }
      explanation: I cuccioli dormono. «Dormono» è la terza persona plurale.
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «correte»?
      options: [tu e Nina, Nina e Omar, io e Nina]
      answer: tu e Nina
      hint: subject
      wrongHints: { io e Nina: other-person, Nina e Omar: other-person }
      explanation: Tu e Nina correte. «Correte» è la seconda persona plurale.
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «ride»?
      options: [la bambina, le bambine, tu e io]
      answer: la bambina
      hint: subject
      wrongHints: { le bambine: other-person, tu e io: other-person }
      explanation: La bambina ride. «Ride» è la terza persona singolare.
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «partiamo»?
      options: [tu e papà, io e papà, gli zii]
      answer: io e papà
      hint: subject
      wrongHints: { tu e papà: other-person, gli zii: other-person }
      explanation: Io e papà partiamo. «Partiamo» è la prima persona plurale.
  2:
    - id: 201
      type: gapDrag
      instruction: gap-imperfect
      prompt: Da piccolo Leo ___ con i cubi.
      options: [giocava, gioca, giocherà]
      answer: giocava
      hint: tense
      wrongHints: { giocherà: future, gioca: present }
      explanation: "«Giocava» è all'imperfetto: dice che cosa faceva Leo da piccolo."
    - id: 202
      type: gapDrag
      instruction: gap-imperfect
      prompt: Ogni estate noi ___ al lago.
      options: [andavamo, andavano, andremo]
      answer: andavamo
      hint: tense
      wrongHints: { andremo: future, andavano: other-person }
      explanation: "«Andavamo» è l'imperfetto di «andare» con «noi»."
    - id: 203
      type: gapDrag
      instruction: gap-imperfect
      prompt: Fuori il vento ___ forte.
      options: [soffiava, soffierà, soffia]
      answer: soffiava
      hint: tense
      wrongHints: { soffia: present, soffierà: future }
      explanation: "«Soffiava» è all'imperfetto: racconta un'azione che durava nel passato."
    - id: 204
      type: gapDrag
      instruction: gap-imperfect
      prompt: I nonni ___ in campagna.
      options: [viveva, vivevano, vivranno]
      answer: vivevano
      hint: tense
      wrongHints: { vivranno: future, viveva: other-person }
      explanation: "«Vivevano» è l'imperfetto di «vivere» con «loro»."
    - id: 205
      type: gapDrag
      instruction: gap-future
      prompt: Sabato io ___ il museo.
      options: [visiterà, visitavo, visiterò]
      answer: visiterò
      hint: tense
      wrongHints: { visitavo: imperfect, visiterà: other-person }
      explanation: '«Visiterò» è il futuro semplice di «visitare» con «io».'
    - id: 206
      type: gapDrag
      instruction: gap-future
      prompt: In primavera i fiori ___.
      options: [sbocciano, sbocciavano, sbocceranno]
      answer: sbocceranno
      hint: tense
      wrongHints: { sbocciavano: imperfect, sbocciano: present }
      explanation: '«Sbocceranno» è al futuro semplice: dice che cosa succederà.'
    - id: 207
      type: gapDrag
      instruction: gap-future
      prompt: Stasera tu ___ le stelle.
      options: [guarderete, guarderai, guardavi]
      answer: guarderai
      hint: tense
      wrongHints: { guardavi: imperfect, guarderete: other-person }
      explanation: '«Guarderai» è il futuro semplice di «guardare» con «tu».'
    - id: 208
      type: gapDrag
      instruction: gap-future
      prompt: Voi ___ con il treno.
      options: [partirete, partivate, partite]
      answer: partirete
      hint: tense
      wrongHints: { partivate: imperfect, partite: present }
      explanation: '«Partirete» è il futuro semplice di «partire» con «voi».'
    - id: 209
      type: choice
      instruction: choose-tense
      prompt: Il gatto «dormiva» al sole.
      options: [presente, futuro semplice, imperfetto]
      answer: imperfetto
      hint: tense
      wrongHints: { presente: present, futuro semplice: future }
      explanation: "«Dormiva» finisce in «-iva»: è l'imperfetto di «dormire»."
    - id: 210
      type: choice
      instruction: choose-tense
      prompt: Noi «pianteremo» un melo.
      options: [futuro semplice, presente, imperfetto]
      answer: futuro semplice
      hint: tense
      wrongHints: { presente: present, imperfetto: imperfect }
      explanation: '«Pianteremo» dice che cosa faremo: è il futuro semplice di «piantare».'
    - id: 211
      type: choice
      instruction: choose-tense
      prompt: Tu «leggevi» sul divano.
      options: [imperfetto, presente, futuro semplice]
      answer: imperfetto
      hint: tense
      wrongHints: { presente: present, futuro semplice: future }
      explanation: "«Leggevi» finisce in «-evi»: è l'imperfetto di «leggere»."
    - id: 212
      type: choice
      instruction: choose-tense
      prompt: Amina «aprirà» il regalo.
      options: [futuro semplice, imperfetto, presente]
      answer: futuro semplice
      hint: tense
      wrongHints: { presente: present, imperfetto: imperfect }
      explanation: '«Aprirà» dice che cosa farà Amina: è il futuro semplice di «aprire».'
  3:
    - id: 301
      type: gapDrag
      instruction: gap-recent
      prompt: Ieri io ___ una torta.
      options: [preparavo, ho preparato, preparai]
      answer: ho preparato
      hint: tense
      wrongHints: { preparai: remote, preparavo: imperfect }
      explanation: '«Ho preparato» è al passato prossimo: ha due parole, «ho» e «preparato».'
    - id: 302
      type: gapDrag
      instruction: gap-recent
      prompt: Sara ___ in orario.
      options: [arrivò, arrivava, è arrivata]
      answer: è arrivata
      hint: tense
      wrongHints: { arrivò: remote, arrivava: imperfect }
      explanation: '«È arrivata» è al passato prossimo: ha due parole, «è» e «arrivata».'
    - id: 303
      type: gapDrag
      instruction: gap-recent
      prompt: Noi ___ i compiti.
      options: [abbiamo finito, avete finito, finimmo]
      answer: abbiamo finito
      hint: tense
      wrongHints: { avete finito: other-person, finimmo: remote }
      explanation: '«Abbiamo finito» è il passato prossimo di «finire» con «noi».'
    - id: 304
      type: gapDrag
      instruction: gap-recent
      prompt: Gli amici ___ presto.
      options: [sono usciti, uscirono, è uscito]
      answer: sono usciti
      hint: tense
      wrongHints: { è uscito: other-person, uscirono: remote }
      explanation: '«Sono usciti» è il passato prossimo di «uscire» con «loro».'
    - id: 305
      type: gapDrag
      instruction: gap-remote
      prompt: Il pirata ___ il tesoro.
      options: [ha trovato, trovò, troverà]
      answer: trovò
      hint: tense
      wrongHints: { ha trovato: recent, troverà: future }
      explanation: '«Trovò» è il passato remoto di «trovare» con «lui».'
    - id: 306
      type: gapDrag
      instruction: gap-remote
      prompt: I cavalieri ___ all'alba.
      options: [partiranno, partivano, partirono]
      answer: partirono
      hint: tense
      wrongHints: { partivano: imperfect, partiranno: future }
      explanation: '«Partirono» è il passato remoto di «partire» con «loro».'
    - id: 307
      type: gapDrag
      instruction: gap-remote
      prompt: Anni fa io ___ in aereo.
      options: [viaggiai, viaggiò, ho viaggiato]
      answer: viaggiai
      hint: tense
      wrongHints: { viaggiò: other-person, ho viaggiato: recent }
      explanation: '«Viaggiai» è il passato remoto di «viaggiare» con «io».'
    - id: 308
      type: gapDrag
      instruction: gap-remote
      prompt: La regina ___ il portone.
      options: [aprì, ha aperto, apriva]
      answer: aprì
      hint: tense
      wrongHints: { apriva: imperfect, ha aperto: recent }
      explanation: '«Aprì» è il passato remoto di «aprire» con «lei».'
    - id: 309
      type: choice
      instruction: choose-tense
      prompt: Il drago «volò» sul castello.
      options: [passato prossimo, imperfetto, passato remoto, futuro semplice]
      answer: passato remoto
      hint: tense
      wrongHints: { passato prossimo: recent, futuro semplice: future, imperfetto: imperfect }
      explanation: '«Volò» è il passato remoto di «volare». Il futuro sarebbe «volerà».'
    - id: 310
      type: choice
      instruction: choose-tense
      prompt: Tu «hai vinto» la gara.
      options: [passato remoto, presente, imperfetto, passato prossimo]
      answer: passato prossimo
      hint: tense
      wrongHints: { passato remoto: remote, presente: present, imperfetto: imperfect }
      explanation: '«Hai vinto» è al passato prossimo: ha due parole, «hai» e «vinto».'
    - id: 311
      type: choice
      instruction: choose-tense
      prompt: Gli gnomi «ballarono» nel bosco.
      options: [futuro semplice, passato remoto, imperfetto, passato prossimo]
      answer: passato remoto
      hint: tense
      wrongHints: { passato prossimo: recent, futuro semplice: future, imperfetto: imperfect }
      explanation: '«Ballarono» finisce in «-arono»: è il passato remoto di «ballare».'
    - id: 312
      type: choice
      instruction: choose-tense
      prompt: Le pere «sono cadute» dal ramo.
      options: [passato remoto, presente, imperfetto, passato prossimo]
      answer: passato prossimo
      hint: tense
      wrongHints: { passato remoto: remote, presente: present, imperfetto: imperfect }
      explanation: '«Sono cadute» è al passato prossimo: ha due parole, «sono» e «cadute».'
