import type { Marks } from "./mark";

export const french: Marks = {
  and: [/et|puis/],
  but: [/mais|cependant|pourtant|toutefois|bien qu[e']|sauf qu[e']/],
  while: [/(tandis|alors|pendant) qu[e']/],
  background: [/après|malgré|avant d[e']|depuis|suite (à|au)|car/],
  asks: [
    /\S+-(t-)?(il|ils|elle|on)|est-ce|ou pas|info ou intox|vrai ou faux|vérité (sur|éclate)|ce qu[e'] on sait/,
  ],
  condition: [
    /si|s' ils?|à moins|sauf(?! (retournement|surprise|rebondissement))|pourvu|en cas d[e']|dès qu[e']|fois qu[e']/,
    /condition\S*|dépend\S*|suspendu (à|au)|sous réserve(?! (\S+ ){0,2}visite)|(seulement|uniquement) (après|quand|avec)|lorsqu\S*|d' abord|(vente|départ) et(?= <[pn])/,
  ],
  opinion: [
    /avis|opinion|édito|sondage|consultant|chroniqueur|selon (lui|moi)|je|j'/,
    /doi(t|vent)(?! (s' engager|signer (ce|dans|demain)|passer visite))|faut|faudrait|ferai(t|ent) (mieux|bien)|conseill(e|ent|é)|conseils?|recommand\S*|suggèr\S*/,
    /(invite|pousse|exhorte|incite|encourage|supplie|implore) (\S+ ){0,2}(à|de)|milite|plaide|croi(t|ent)|persuadé|convaincu qu[e']/,
    /prédi\S*|pronosti\S*|parie|imagin\S*|(voit|verrait) (bien )?<player>|(recrue|renfort) idéale?|simulation/,
  ],
  recollection: [
    /(jour|soir|été|fois|année) où|(?<=^|: )quand|souv(ien|en)\S*|se (rappelle|remémore)|raconte|retour sur|rétro\S*/,
    /anniversaire|jour pour jour|il y a (\S+ ){1,2}ans?|ans (après|plus tard)|qu' est devenu|que devient|à époque|archives?/,
    /histoire d[eu'] (transfert|signature|arrivée)/,
  ],
  untrue: [
    /faux|fausses?|intox|fake|canular|blague|poisson d' avril|par erreur|à tort|pirat\S*|infondé\S*/,
    /démen\S*|ni(e|ent|é)|réfut\S*|prétendue?|supposée?/,
  ],
  unsettled: [
    /loin|difficile|improbable|impossible|incertain\S*|doutes?|menac\S*|en (péril|danger|suspens|stand-by|attente)|point mort/,
    /impasse|(bloqu|coinc|compliqu|retard|traîn|patin|refroid|éloign|gel[eé])\S*|tarde|reporté\S*|compromise?/,
    /(toujours|pas) (pas|encore|aucun)|manque|attend(ent)?|reste à|optimis\S*|(bon|garde) espoir|confian\S*/,
    /(accord|signature|transfert|deal) (\S+ )?(proche|en vue|espéré|attendu|possible|imminent)|rumeurs?|presque|quasi\S*|rendez-vous/,
  ],
  failure: [
    /éch(ec|ou)\S*|capot\S*|avort\S*|tomb\S* à eau|rat(e|é|ée|ent)|manqué|romp\S*|rupture|caduc|coup de théâtre/,
    /annul\S*|volte-face|(marche|machine) arrière|chang\S+ d' avis|se (rétracte|retire|désiste)|faux bond|veto/,
    /refus\S*|rejet\S*|recal\S*|dit (non|stop)|jette éponge|hors délais?|snob\S*|renonc\S*|abandonn\S*|échapp\S*|peinent?/,
  ],
  past: [
    /failli|(était|étaient|été|passé) (tout |très )?(proche|près|à deux doigts|sur point|d' accord)|aurai(t|s) (pu|dû)|allait|devait/,
    /(avait|avaient|s' était) (\S+ ){0,2}(accord|signé|engagé|recruté|rejoint|bouclé)|un temps|actuellement(?= prêté)/,
    /(?<!(né|jusqu|expire|contrat) )en (19|20)\d\d|(été|an|année|saison|hiver|janvier) (derni\S+|passée?)/,
  ],
  hope: [
    /peu(t|vent)|pourr\S*|\S+rai(t|ent)|peut-être|possible|probable\S*|éventuel\S*|sembl\S*|potentiel\S*|pressenti/,
    /esp[eéè]r\S*|tent(e|ent|er)|essai\S*|cherch\S*|compt(e|ent)|envisag\S*|prêts? à|crain\S*|besoin|bientôt/,
    /travaill\S*|(vers|pour|en quête d')(?= (\S+ ){0,2}accord)|réclam\S*|exig\S*|demand\S*/,
  ],
  onlooker: [/légende|supporters?|fans|spécialiste/],
  negation: [/ne|n'|pas|jamais|aucune?|sans|ni|rien|non|nul\S*/],
  infinitive: [/pour qu[e']|(trouver|conclure|obtenir|parvenir|arracher)/],
  speech: [/dit|affirme|assure|insiste|promet|sûr|certain|prévient/],
  questionWord: [/qui|que|quel\S*|comment|combien|pourquoi|où|et|mais/],
  plain: [
    /est|sont|a|ont|été|être|c'|s'|se|y|il|qui|que|comme|entre|jusqu|vers|après|ce|cet|cette|des|aux|tout|bien/,
    /déjà|désormais|enfin|finalement|aussi|aujourd hui|demain|lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|semaine|selon|vient d[e']/,
    /exclu|info|nouveau|nouvelle|premier|première|deuxième|prochaine?s?|total|verbal|principe|surprise|fin|trouvé|conclu/,
    /club|clubs|équipe|promu|contrat|ans?|saisons?|deux|trois|quatre|cinq|contre|passe|passé|passer|réussie/,
  ],
  dealNoun: [/accord|visites? médicales?/],
  reached: [
    /(trouv|conclu|obtien|obtenu|pass)\S*(?= (accord|visite))|(a|ont)(?= accord)|accord (trouvé|conclu)|(est|sont|mis|tombés?) d' accord/,
  ],
  renewal: [
    /prolong\S*|rempil\S*|renouvel\S*|recondui\S*|étend|extension|blind\S*|nouveau (contrat|bail)|revaloris\S*/,
    /(ans?|années?|saisons?) (de plus|supplémentaires?)|rest(e|er|era) (à|au|chez|fidèle)|(poursui|continu)\S* aventure/,
    /(premier contrat|contrat (pro|professionnel|stagiaire|aspirant)|(signe|passe|signer|passer) pro(fessionnel)?)(?! (\S+ ){0,3}(à|au|avec) <)/,
  ],
  business: [
    /sponsor\S*|partena\S*|droits (tv|télé|de diffusion|d' image)|naming|équipementier|diffuseur|rachat|actionnaires?/,
    /investisseurs?|repreneurs?|ambassadeur|égérie|agence|marque de|crampons|dncg|baisse des? salaires?/,
    /(au|du|nouveau|de) stade(?! <)|centre d' entraînement|(jouer|disputer)\S* (\S+ ){0,2}(matche?s|rencontres|à domicile)|location/,
    /à essai|amica(l|ux)|tournée|billet\S*|documentaire|autographes?|prud\S*|nike|adidas|puma/,
    /(rejoint|retrouve|retourne à) (groupe|entraînement|stage|coéquipiers|sélection|infirmerie)/,
  ],
  job: [
    /entraîneur(s|-adjoint)?|entraineur|coach|technicien|sélectionneur|adjoint|préparateur|staff|banc/,
    /direct(eur|ion)( sporti\S+| général| technique| d[eu] \S+)?|président|dirigeant|manager|coordinateur|conseiller/,
    /recruteur|cellule de recrutement|analyste|responsable d[eu] \S+|kiné\S*|médecin|entraîner/,
  ],
  role: [/comme|en tant qu[e']|nouve(au|l)|prochain|poste d[e']|pour|devient|nomm\S*/],
  footballer: [/ex-(joueur|attaquant|défenseur|milieu|gardien)|(1[6-9]|2\d) ans/],
  newClub: [
    /transf[eé]r\S*|prêt\S*|recru\S*|renfort\S*|arriv\S*|provenance|<money>|ach[eè]t\S*|option|définiti\S*|libre/,
    /rejoi\S*|débarqu\S*|file|part|quitt\S*|retour\S*|rebondi\S*|s' offre|(?<!s' )engage|nouveau joueur|ex|ex-\S+/,
  ],
  beforeBystander: [
    /(rempla|succ[eéè]|alternative|doublure|héritier|concurren|épauler|suppléer)\S*( (d[e']|à))?|nouveau|comme/,
    /(frère|fils|père|cousin|neveu|ami|coéquipier|compatriote|mentor|place) d[e']|au lieu d[e']|en plus d[e']|(?<=^|: )après|plutôt qu[e']/,
  ],
  afterBystander: [/a (déjà )?(successeur|remplaçant)/],
};
