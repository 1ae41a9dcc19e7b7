title: Il modo indicativo
order: 6
picture: alarm-clock
restsOn: [g3-conjugation, g2-time]
rule: Il modo indicativo racconta fatti certi. Il presente dice che cosa succede ora, il futuro che cosa succederà. Imperfetto, passato prossimo e passato remoto raccontano il passato.
instructions:
  gap-present: Metti il verbo al presente nello spazio.
  gap-imperfect: Metti il verbo all'imperfetto nello spazio.
  gap-future: Metti il verbo al futuro nello spazio.
  gap-recent: Metti il verbo al passato prossimo.
  gap-remote: Metti il verbo al passato remoto.
  choose-tense: Tocca il tempo del verbo.
hints:
  subject: Cerca chi fa l'azione. La fine del verbo cambia con la persona.
  other-person: 'Metti un pronome al posto del soggetto. Va bene con il verbo che hai scelto?'
  tense: 'Il verbo è fatto di una parola o di due? Quale tempo si forma così?'
  present: Il presente dice che cosa succede ora, come «io canto». Qui il tempo è un altro.
  imperfect: L'imperfetto è come «cantavo», «temevo», «sentivo». Qui il tempo è un altro.
  future: Il futuro dice che cosa succederà, come «io canterò». Qui il tempo è un altro.
  recent: 'Il passato prossimo è fatto di due parole, come «ho cantato». Cerca un altro tempo.'
  remote: Il passato remoto è come «io cantai», «lui cantò». Qui il tempo è un altro.
  ending: "Guarda la fine del verbo. L'azione succede ora, succedeva prima o succederà dopo?"
  try-subject: 'Guarda come finisce il verbo: con quale pronome va? Poi prova ogni soggetto.'
  chosen-subject: Metti un pronome al posto del soggetto che hai scelto. Va bene con questo verbo?
  done-or-not: È già successo o deve succedere? Poi conta le parole del verbo e guarda la fine.
  future-r: Il futuro ha una R verso la fine, come «lui canterà». In questo verbo c'è?
  whose-form: 'Con quale pronome va il verbo che hai scelto? Nella frase il pronome è un altro.'
  find-imperfect: "L'imperfetto racconta il passato e ha una V verso la fine. Guarda anche il soggetto."
  find-future: 'Il futuro dice che cosa succederà e ha una R verso la fine. Guarda anche il soggetto.'
  find-recent: 'Il passato prossimo si forma con «essere» o «avere». Guarda anche il soggetto.'
  recent-form: Il passato prossimo si forma con «essere» o «avere» e un'altra parola.
  find-remote: 'Serve una parola sola, per un fatto finito da tempo. Guarda anche il soggetto.'
  remote-no-v: "Serve una parola sola, per un fatto finito da tempo. Non ha la V dell'imperfetto."
lessons:
  1:
    schema:
      - picture: speaking-head
        term: io, noi
        test: 'Al presente: con «io» finisce in «-o», con «noi» in «-iamo».'
        example: Io salt<o>. Io e Ugo salt<iamo>.
      - picture: ear
        term: tu, voi
        test: Con «tu» finisce in «-i», con «voi» in «-te».
        example: Tu salt<i>. Tu e Ugo salta<te>.
      - picture: bust-in-silhouette
        term: lui, lei
        test: È uno solo? Il verbo finisce in «-a» oppure in «-e».
        example: La rana salt<a>. Il gufo ved<e>.
      - picture: busts-in-silhouette
        term: loro
        test: Sono tanti? Il verbo finisce in «-no».
        example: Le rane salta<no>.
    steps:
      - lapis: "Succede adesso: serve il presente di «saltare». Chi fa l'azione?"
        show: <I canguri> ___.
        picture: kangaroo x2
      - lapis: I canguri sono tanti. Al loro posto metto «loro».
        show: <Loro:pronome> ___.
        picture: kangaroo x2
        silent: yes
      - lapis: Con «loro» il verbo finisce in «-no».
        show: I canguri salta<no>.
        picture: kangaroo x2
    practice:
      lapis: 'Ora prova tu. «Io e Lia» siamo «noi»: tocca «balliamo».'
      type: gapDrag
      prompt: Io e Lia ___.
      options: [ballano, balliamo, ballate]
      answer: balliamo
      explanation: 'Io e Lia siamo «noi»: il verbo finisce in «-iamo».'
      signs: { balliamo: verbo }
  2:
    schema:
      - picture: left-arrow
        term: imperfetto
        test: Durava nel passato. Verso la fine c'è una V.
        example: Io canta<vo>, tu canta<vi>, lui canta<va>.
      - picture: fast-reverse-button
        term: imperfetto, al plurale
        test: C'è ancora la V.
        example: Noi canta<vamo>, voi canta<vate>, loro canta<vano>.
      - picture: right-arrow
        term: futuro semplice
        test: Succederà dopo. Verso la fine c'è una R.
        example: Io cante<rò>, tu cante<rai>, lui cante<rà>.
      - picture: fast-forward-button
        term: futuro semplice, al plurale
        test: C'è ancora la R.
        example: Noi cante<remo>, voi cante<rete>, loro cante<ranno>.
    steps:
      - lapis: 'Questo è il presente: succede adesso. Ora cambio la fine del verbo.'
        show: Eva ball<a>.
        picture: woman-dancing
      - lapis: "Con «-ava» l'azione durava nel passato: è l'imperfetto."
        show: "Eva ball<ava>.\nimperfetto"
        picture: woman-dancing
        aloud: Eva ballava.
      - lapis: "Con «-erà» l'azione deve ancora succedere: è il futuro semplice."
        show: "Eva ball<erà>.\nfuturo semplice"
        picture: woman-dancing
        aloud: Eva ballerà.
    practice:
      lapis: 'Ora prova tu. Serve il futuro, con «noi»: tocca «laveremo».'
      type: gapDrag
      prompt: Noi ___ la bici.
      options: [lavavamo, laveremo, laveranno]
      answer: laveremo
      explanation: '«Laveremo» finisce in «-remo»: è il futuro semplice con «noi».'
      signs: { laveremo: verbo }
  3:
    schema:
      - picture: keycap-2
        term: passato prossimo con «avere»
        test: 'Due parole: prima ho, hai, ha, abbiamo, avete, hanno.'
        example: Io <ho cantato:verbo>. Noi <abbiamo cantato:verbo>.
      - picture: keycap-2
        term: passato prossimo con «essere»
        test: 'Due parole: prima sono, sei, è, siamo, siete, sono.'
        example: Lei <è andata:verbo>. Loro <sono andati:verbo>.
      - picture: castle
        term: passato remoto
        test: Una parola sola, per un fatto finito da molto tempo.
        example: Io cant<ai>, lui cant<ò>, loro cant<arono>.
      - picture: crown
        term: 'passato remoto: verbi in «-ire»'
        test: Una parola sola, senza la V dell'imperfetto.
        example: Io dorm<ii>, lui dorm<ì>, loro dorm<irono>.
    steps:
      - lapis: Questo è il presente. Lo porto al passato in due modi.
        show: Il re <parla:verbo>.
        picture: crown
      - lapis: 'Uso due parole, «ha» e «parlato»: è il passato prossimo.'
        show: 'Il re <ha> <parlato>.

          passato prossimo'
        picture: crown
        aloud: Il re ha parlato.
      - lapis: 'Uso una parola sola, che finisce in «-ò»: è il passato remoto.'
        show: "Il re parl<ò>.\npassato remoto"
        picture: crown
        aloud: Il re parlò.
    practice:
      lapis: 'Ora prova tu. Il passato prossimo ha due parole: tocca «ha saltato».'
      type: gapDrag
      prompt: La rana ___ il fosso.
      options: [saltò, ha saltato, saltava]
      answer: ha saltato
      explanation: '«Ha saltato» ha due parole: è il passato prossimo.'
      signs: { ha saltato: verbo }
levels:
  1:
    - id: 101
      type: gapDrag
      instruction: gap-present
      prompt: Io ___ la tavola.
      options: [apparecchio, apparecchi, apparecchia]
      answer: apparecchio
      hint: subject
      wrongHints: { apparecchi: whose-form, apparecchia: whose-form }
      clue: 'Io salto, io gioco, io rido: come finiscono?'
      clueMarks: [Io]
      explanation: 'Con «io» il presente finisce in «-o»: io apparecchio.'
      signs: { apparecchio: verbo }
    - id: 102
      type: gapDrag
      instruction: gap-present
      prompt: Noi ___ un castello di sabbia.
      options: [costruiscono, costruite, costruiamo]
      answer: costruiamo
      hint: subject
      wrongHints: { costruite: whose-form, costruiscono: whose-form }
      clue: 'Noi saltiamo, noi ridiamo: come finiscono?'
      clueMarks: [Noi]
      explanation: 'Con «noi» il presente finisce in «-iamo»: noi costruiamo.'
      signs: { costruiamo: verbo }
    - id: 103
      type: gapDrag
      instruction: gap-present
      picture: bird x3
      prompt: Le rondini ___ nel cielo.
      say: Le rondini ___ nel cielo.
      options: [volate, volano, vola]
      answer: volano
      hint: subject
      wrongHints: { vola: other-person, volate: other-person }
      clue: 'Le rondini sono «loro»: loro cantano, loro…'
      clueMarks: [Le rondini]
      explanation: 'Le rondini sono «loro», quindi il verbo finisce in «-no»: volano.'
      signs: { volano: verbo }
    - id: 104
      type: gapDrag
      instruction: gap-present
      prompt: Tu ___ un messaggio.
      options: [scrivo, scrivi, scrive]
      answer: scrivi
      hint: subject
      wrongHints: { scrive: whose-form, scrivo: whose-form }
      clue: 'Tu salti, tu ridi, tu dormi: come finiscono?'
      clueMarks: [Tu]
      explanation: 'Con «tu» il presente finisce in «-i»: tu scrivi.'
      signs: { scrivi: verbo }
    - id: 105
      type: gapDrag
      instruction: gap-present
      picture: person-swimming x2
      prompt: Voi ___ in piscina.
      say: Voi ___ in piscina.
      options: [nuotano, nuotiamo, nuotate]
      answer: nuotate
      hint: subject
      wrongHints: { nuotano: whose-form, nuotiamo: whose-form }
      clue: 'Voi saltate, voi giocate: come finiscono?'
      clueMarks: [Voi]
      explanation: 'Con «voi» il presente finisce in «-te»: voi nuotate.'
      signs: { nuotate: verbo }
    - id: 106
      type: gapDrag
      instruction: gap-present
      picture: open-book
      prompt: La maestra ___ una fiaba.
      say: La maestra ___ una fiaba.
      options: [leggono, leggo, legge]
      answer: legge
      hint: subject
      wrongHints: { leggo: other-person, leggono: other-person }
      clue: 'La maestra è «lei»: lei scrive, lei ride, lei…'
      clueMarks: [La maestra]
      explanation: 'La maestra è «lei». Con «lei» i verbi in «-ere» finiscono in «-e»: legge.'
      signs: { legge: verbo }
    - id: 107
      type: gapDrag
      instruction: gap-present
      prompt: Io e Samir ___ le scale.
      options: [saliamo, salite, salgono]
      answer: saliamo
      hint: subject
      wrongHints: { salgono: other-person, salite: other-person }
      clue: 'Io e Samir siamo «noi»: noi usciamo, noi…'
      clueMarks: [Io e Samir]
      explanation: 'Io e Samir siamo «noi», quindi il verbo finisce in «-iamo»: saliamo.'
      signs: { saliamo: verbo }
    - id: 108
      type: gapDrag
      instruction: gap-present
      picture: rooster
      prompt: Il gallo ___ all'alba.
      say: Il gallo ___ all'alba.
      options: [canto, canta, cantano]
      answer: canta
      hint: subject
      wrongHints: { cantano: other-person, canto: other-person }
      clue: 'Il gallo è «lui»: lui salta, lui mangia, lui…'
      clueMarks: [Il gallo]
      explanation: 'Il gallo è «lui». Con «lui» i verbi in «-are» finiscono in «-a»: canta.'
      signs: { canta: verbo }
    - id: 109
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «dormono»?
      look: [dormono]
      options: [il cucciolo, io e Leo, i cuccioli]
      answer: i cuccioli
      hint: try-subject
      wrongHints: { il cucciolo: chosen-subject, io e Leo: chosen-subject }
      clue: Dico «loro dormono». Chi posso chiamare «loro»?
      clueMarks: [dormo<no>]
      explanation: '«Dormono» finisce in «-no», quindi va con «loro»: i cuccioli dormono.'
      signs: { dormono: verbo, i cuccioli: soggetto }
    - id: 110
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «correte»?
      look: [correte]
      options: [tu e Nina, Nina e Omar, io e Nina]
      answer: tu e Nina
      hint: try-subject
      wrongHints: { io e Nina: chosen-subject, Nina e Omar: chosen-subject }
      clue: 'Dico «voi correte». Chi posso chiamare «voi»?'
      clueMarks: [corre<te>]
      explanation: '«Correte» finisce in «-te», quindi va con «voi»: tu e Nina correte.'
      signs: { correte: verbo, tu e Nina: soggetto }
    - id: 111
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «ride»?
      look: [ride]
      options: [la bambina, le bambine, tu e io]
      answer: la bambina
      hint: try-subject
      wrongHints: { le bambine: chosen-subject, tu e io: chosen-subject }
      clue: 'Dico «lei ride». Quale soggetto indica una persona sola?'
      clueMarks: [rid<e>]
      explanation: '«Ride» finisce in «-e» e va con «lui» o con «lei»: la bambina ride.'
      signs: { ride: verbo, la bambina: soggetto }
    - id: 112
      type: choice
      instruction: choose-answer
      prompt: Quale soggetto va con «partiamo»?
      look: [partiamo]
      options: [tu e papà, io e papà, gli zii]
      answer: io e papà
      hint: try-subject
      wrongHints: { tu e papà: chosen-subject, gli zii: chosen-subject }
      clue: 'Dico «noi partiamo». Chi posso mettere al posto di «noi»?'
      clueMarks: [part<iamo>]
      explanation: '«Partiamo» finisce in «-iamo», quindi va con «noi»: io e papà partiamo.'
      signs: { partiamo: verbo, io e papà: soggetto }
  2:
    - id: 201
      type: gapDrag
      instruction: gap-imperfect
      prompt: Leo ___ con i cubi.
      options: [giocava, gioca, giocherà]
      answer: giocava
      hint: find-imperfect
      wrongHints: { giocherà: future, gioca: present }
      clue: "Leo è «lui». All'imperfetto: lui cantava, lui…"
      clueMarks: [Leo]
      explanation: "«Giocava» finisce in «-ava»: è l'imperfetto con «lui»."
      signs: { giocava: verbo }
    - id: 202
      type: gapDrag
      instruction: gap-imperfect
      prompt: Ogni estate noi ___ al lago.
      options: [andavamo, andavano, andremo]
      answer: andavamo
      hint: find-imperfect
      wrongHints: { andremo: future, andavano: whose-form }
      clue: "All'imperfetto dico: noi cantavamo, noi…"
      clueMarks: [noi]
      explanation: "«Andavamo» finisce in «-vamo»: è l'imperfetto con «noi»."
      signs: { andavamo: verbo }
    - id: 203
      type: gapDrag
      instruction: gap-imperfect
      picture: wind-face
      prompt: Fuori il vento ___ forte.
      say: Fuori il vento ___ forte.
      options: [soffiava, soffierà, soffia]
      answer: soffiava
      hint: find-imperfect
      wrongHints: { soffia: present, soffierà: future }
      clue: "All'imperfetto dico: il vento fischiava, il vento…"
      clueMarks: [il vento]
      explanation: "«Soffiava» finisce in «-ava»: è l'imperfetto. L'azione durava nel passato."
      signs: { soffiava: verbo }
    - id: 204
      type: gapDrag
      instruction: gap-imperfect
      prompt: I nonni ___ in campagna.
      options: [viveva, vivevano, vivranno]
      answer: vivevano
      hint: find-imperfect
      wrongHints: { vivranno: future, viveva: other-person }
      clue: 'I nonni sono «loro»: loro ridevano, loro…'
      clueMarks: [I nonni]
      explanation: "I nonni sono «loro». «Vivevano» finisce in «-vano»: è l'imperfetto."
      signs: { vivevano: verbo }
    - id: 205
      type: gapDrag
      instruction: gap-future
      prompt: Sabato io ___ il museo.
      options: [visiterà, visitavo, visiterò]
      answer: visiterò
      hint: find-future
      wrongHints: { visitavo: imperfect, visiterà: whose-form }
      clue: 'Al futuro dico: io canterò, io salterò, io…'
      clueMarks: [io]
      explanation: '«Visiterò» finisce in «-rò»: è il futuro semplice con «io».'
      signs: { visiterò: verbo }
    - id: 206
      type: gapDrag
      instruction: gap-future
      picture: tulip x3
      prompt: In primavera i fiori ___.
      say: In primavera i fiori ___.
      options: [sbocciano, sbocciavano, sbocceranno]
      answer: sbocceranno
      hint: find-future
      wrongHints: { sbocciavano: imperfect, sbocciano: present }
      clue: 'I fiori sono «loro»: loro cresceranno, loro…'
      clueMarks: [i fiori]
      explanation: '«Sbocceranno» finisce in «-ranno»: è il futuro semplice con «loro».'
      signs: { sbocceranno: verbo }
    - id: 207
      type: gapDrag
      instruction: gap-future
      prompt: Stasera tu ___ le stelle.
      options: [guarderete, guarderai, guardavi]
      answer: guarderai
      hint: find-future
      wrongHints: { guardavi: imperfect, guarderete: whose-form }
      clue: 'Al futuro dico: tu canterai, tu salterai, tu…'
      clueMarks: [tu]
      explanation: '«Guarderai» finisce in «-rai»: è il futuro semplice con «tu».'
      signs: { guarderai: verbo }
    - id: 208
      type: gapDrag
      instruction: gap-future
      prompt: Voi ___ con il treno.
      options: [partirete, partivate, partite]
      answer: partirete
      hint: find-future
      wrongHints: { partivate: imperfect, partite: present }
      clue: 'Al futuro dico: voi dormirete, voi uscirete, voi…'
      clueMarks: [Voi]
      explanation: '«Partirete» finisce in «-rete»: è il futuro semplice con «voi».'
      signs: { partirete: verbo }
    - id: 209
      type: choice
      instruction: choose-tense
      prompt: Il gatto «dormiva» al sole.
      look: [dormiva]
      options: [presente, futuro semplice, imperfetto]
      answer: imperfetto
      hint: ending
      wrongHints: { presente: present, futuro semplice: future }
      clue: «Dormiva» ha una V verso la fine, come «cantava».
      clueMarks: [dorm<iva>]
      explanation: "«Dormiva» finisce in «-iva»: è l'imperfetto di «dormire»."
      signs: { dormiva: verbo }
    - id: 210
      type: choice
      instruction: choose-tense
      prompt: Noi «pianteremo» un melo.
      look: [pianteremo]
      options: [futuro semplice, presente, imperfetto]
      answer: futuro semplice
      hint: ending
      wrongHints: { presente: present, imperfetto: imperfect }
      clue: '«Pianteremo» finisce in «-remo»: il melo è già piantato?'
      clueMarks: [piante<remo>]
      explanation: '«Pianteremo» dice che cosa faremo: è il futuro semplice di «piantare».'
      signs: { pianteremo: verbo }
    - id: 211
      type: choice
      instruction: choose-tense
      prompt: Tu «leggevi» sul divano.
      look: [leggevi]
      options: [imperfetto, presente, futuro semplice]
      answer: imperfetto
      hint: ending
      wrongHints: { presente: present, futuro semplice: future }
      clue: «Leggevi» ha una V verso la fine, come «cantavi».
      clueMarks: [legg<evi>]
      explanation: "«Leggevi» finisce in «-evi»: è l'imperfetto di «leggere»."
      signs: { leggevi: verbo }
    - id: 212
      type: choice
      instruction: choose-tense
      prompt: Amina «aprirà» il regalo.
      look: [aprirà]
      options: [futuro semplice, imperfetto, presente]
      answer: futuro semplice
      hint: ending
      wrongHints: { presente: present, imperfetto: imperfect }
      clue: '«Aprirà» finisce in «-rà»: il regalo è già aperto?'
      clueMarks: [apri<rà>]
      explanation: '«Aprirà» dice che cosa farà Amina: è il futuro semplice di «aprire».'
      signs: { aprirà: verbo }
  3:
    - id: 301
      type: gapDrag
      instruction: gap-recent
      picture: birthday-cake
      prompt: Ieri io ___ una torta.
      say: Ieri io ___ una torta.
      options: [preparavo, ho preparato, preparai]
      answer: ho preparato
      hint: recent-form
      wrongHints: { preparai: remote, preparavo: imperfect }
      clue: Cerco due parole, come in «io ho cantato».
      explanation: '«Ho preparato» è al passato prossimo: è fatto di due parole, «ho» e «preparato».'
      signs: { ho preparato: verbo }
    - id: 302
      type: gapDrag
      instruction: gap-recent
      prompt: Sara ___ in orario.
      options: [arrivò, arrivava, è arrivata]
      answer: è arrivata
      hint: recent-form
      wrongHints: { arrivò: remote, arrivava: imperfect }
      clue: Cerco due parole, come in «Sara è andata».
      explanation: '«È arrivata» è al passato prossimo: il verbo è fatto di due parole, «è» e «arrivata».'
      signs: { è arrivata: verbo }
    - id: 303
      type: gapDrag
      instruction: gap-recent
      prompt: Noi ___ i compiti.
      options: [abbiamo finito, avete finito, finimmo]
      answer: abbiamo finito
      hint: find-recent
      wrongHints: { avete finito: whose-form, finimmo: remote }
      clue: Cerco due parole. Con «noi» dico «abbiamo» o «avete»?
      clueMarks: [Noi]
      explanation: '«Abbiamo finito» è fatto di due parole: è il passato prossimo. «Abbiamo» va con «noi».'
      signs: { abbiamo finito: verbo }
    - id: 304
      type: gapDrag
      instruction: gap-recent
      prompt: Gli amici ___ presto.
      options: [sono usciti, uscirono, è uscito]
      answer: sono usciti
      hint: find-recent
      wrongHints: { è uscito: other-person, uscirono: remote }
      clue: 'Cerco due parole. Con «gli amici» dico «è» o «sono»?'
      clueMarks: [Gli amici]
      explanation: '«Sono usciti» è fatto di due parole: è il passato prossimo. Con «gli amici» serve «sono».'
      signs: { sono usciti: verbo }
    - id: 305
      type: gapDrag
      instruction: gap-remote
      prompt: Il pirata ___ il tesoro.
      options: [ha trovato, trovò, troverà]
      answer: trovò
      hint: find-remote
      wrongHints: { ha trovato: recent, troverà: future }
      clue: 'Al passato remoto dico: lui cantò, lui parlò, lui…'
      clueMarks: [Il pirata]
      explanation: '«Trovò» è una parola sola e finisce in «-ò»: è il passato remoto con «lui».'
      signs: { trovò: verbo }
    - id: 306
      type: gapDrag
      instruction: gap-remote
      prompt: I cavalieri ___ all'alba.
      options: [partiranno, partivano, partirono]
      answer: partirono
      hint: remote-no-v
      wrongHints: { partivano: imperfect, partiranno: future }
      clue: 'Al passato remoto dico: loro dormirono, loro…'
      clueMarks: [I cavalieri]
      explanation: '«Partirono» finisce in «-irono»: è il passato remoto con «loro».'
      signs: { partirono: verbo }
    - id: 307
      type: gapDrag
      instruction: gap-remote
      prompt: Anni fa io ___ in aereo.
      options: [viaggiai, viaggiò, ho viaggiato]
      answer: viaggiai
      hint: find-remote
      wrongHints: { viaggiò: whose-form, ho viaggiato: recent }
      clue: 'Al passato remoto dico: io cantai, io parlai, io…'
      clueMarks: [io]
      explanation: '«Viaggiai» è una parola sola e finisce in «-ai»: è il passato remoto con «io».'
      signs: { viaggiai: verbo }
    - id: 308
      type: gapDrag
      instruction: gap-remote
      prompt: La regina ___ il portone.
      options: [aprì, ha aperto, apriva]
      answer: aprì
      hint: remote-no-v
      wrongHints: { apriva: imperfect, ha aperto: recent }
      clue: 'Al passato remoto dico: lei dormì, lei sentì, lei…'
      clueMarks: [La regina]
      explanation: '«Aprì» è una parola sola e finisce in «-ì»: è il passato remoto con «lei».'
      signs: { aprì: verbo }
    - id: 309
      type: choice
      instruction: choose-tense
      picture: dragon
      prompt: Il drago «volò» sul castello.
      say: Il drago «volò» sul castello.
      look: [volò]
      options: [passato prossimo, imperfetto, passato remoto, futuro semplice]
      answer: passato remoto
      hint: done-or-not
      wrongHints: { passato prossimo: recent, futuro semplice: future-r, imperfetto: imperfect }
      clue: «Volò» è una parola sola e finisce come «cantò».
      clueMarks: [vol<ò>]
      explanation: '«Volò» è una parola sola e dice un fatto finito da tempo: è il passato remoto.'
      signs: { volò: verbo }
    - id: 310
      type: choice
      instruction: choose-tense
      prompt: Tu «hai vinto» la gara.
      look: [hai vinto]
      options: [passato remoto, presente, imperfetto, passato prossimo]
      answer: passato prossimo
      hint: tense
      wrongHints: { passato remoto: remote, presente: present, imperfetto: imperfect }
      clue: 'Le parole sono due, come in «ho cantato». Che tempo è?'
      clueMarks: [hai, vinto]
      explanation: '«Hai vinto» è al passato prossimo: è fatto di due parole, «hai» e «vinto».'
      signs: { hai vinto: verbo }
    - id: 311
      type: choice
      instruction: choose-tense
      prompt: Gli gnomi «ballarono» nel bosco.
      look: [ballarono]
      options: [futuro semplice, passato remoto, imperfetto, passato prossimo]
      answer: passato remoto
      hint: done-or-not
      wrongHints: { passato prossimo: recent, futuro semplice: future, imperfetto: imperfect }
      clue: '«Ballarono» è una parola sola e finisce come «cantarono».'
      clueMarks: [ball<arono>]
      explanation: '«Ballarono» finisce in «-arono»: è il passato remoto di «ballare».'
      signs: { ballarono: verbo }
    - id: 312
      type: choice
      instruction: choose-tense
      prompt: Le pere «sono cadute» dal ramo.
      look: [sono cadute]
      options: [passato remoto, presente, imperfetto, passato prossimo]
      answer: passato prossimo
      hint: tense
      wrongHints: { passato remoto: remote, presente: present, imperfetto: imperfect }
      clue: 'Le parole sono due, come in «sono andate». Che tempo è?'
      clueMarks: [sono, cadute]
      explanation: '«Sono cadute» è al passato prossimo: il verbo è fatto di due parole, «sono» e «cadute».'
      signs: { sono cadute: verbo }
