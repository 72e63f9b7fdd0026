import type { Wording } from "./wording";

export const french: Wording = {
  articles: ["le", "la", "les", "l'", "un", "une", "son", "sa", "ses"],
  cues: {
    signs: [
      /recrute|a recruté|s' offre(?! (\S+ ){0,2}contrat)|s' attache services|engage|enrôle|accueille|enregistre/,
      /met main sur|achète|(lève|a levé|avoir levé) option( d' achat)?|option d' achat (\S+ )?levée|s' est offert/,
      /a (enrôlé|attiré|acheté|engagé|chipé|mis main sur)|tient (\S+ )?(recrue|renfort)/,
    ],
    joins: [
      /((signe|a signé)(?! (\S+ )?(but|doublé|triplé|victoire|succès|performance|match|exploit|passe|record))|s' engage|s' est (officiellement )?engagé|vient de (s' engager|signer))( (\S+ (ans|saisons) )?(à|au|avec|chez|en faveur d[eu]))?/,
      /(a (officiellement )?)?rejoint|rejoignent|(signent|s' engagent) (à|au|avec)/,
      /(débarque|file|rebondit|arrive|retourne|repart|part) (en prêt |libre )?(à|au|chez)/,
      /(prêté|transféré|vendu|cédé) (\S+ an |définitivement )?(à|au)/,
    ],
    sells: [/prête|vend|cède|a (prêté|vendu|cédé)|libère|prêté par/],
    leaves: [/quitte|quitté|résilie|fait adieux/, /s' en va|non conservé|(a )?tourné dos (à|au)/],
    announces: [
      /annonce(?= (arrivée|signature|départ|transfert|prêt|recrutement|venue|renfort|<player>))|a annoncé|confirme|a confirmé/,
    ],
    official: [/(c' est )?officiel(lement)?|officialis(e|é|ée|er)|off/],
    newcomer: [
      /nouve(au|l|lle) (joueur|recrue|milieu|attaquant|défenseur|gardien)|première recrue/,
      /(?<!s' est )présenté(?! (à|au) (reprise|entraînement))|premiers mots/,
    ],
    agreed: [
      /accord( trouvé| de principe| total)?|d' accord|s' enten\S*|terrain d' entente|boucl(é|ée|e)|acté/,
      /c' est (quasiment )?fait|(a choisi|a décidé) de(?= (rejoindre|signer|s' engager))|dit oui|accept(e|é)/,
    ],
    imminent: [
      /(va|vont|doit|allait|s' apprête à)(?= (\S+ )?(signer|s' engager|rejoindre|quitter|être|boucler|finaliser|partir|prêter|acheter|parapher))/,
      /imminent\S*|en route|en passe d[e']|sur point d[e']|évoluera|signera|rejoindra/,
      /pour signer(?= (\S+ )?(à|au|avec|contrat))|prochain(e)?s (heures|jours)|(?<=(?<!de )<[pn]\S+ (est )?)attendu/,
    ],
    medical: [/visites? médicales?|est arrivé/],
    close: [
      /(tout |très )?proche( d[eu']| de)?( (accord|signer|conclure))?|accord proche/,
      /se rapproch\S*|en approche|avanc\S*|se dirig\S* vers|se précise|en bonne voie/,
      /devrait(?= (\S+ )?(signer|s' engager|rejoindre|être|boucler|finaliser))|bien parti|tient corde|accélère|optimiste/,
    ],
    talks: [/négoci\S*|discu(ssions?|te|tent|ter)|contacts?|pourparlers|tractations/],
    bid: [/offres?|propos(ition|é|er|e)|offert/],
    rejects: [/refus\S*|repouss\S*|rejet\S*|recal\S*|dit non|disent non|snob\S*/],
    wants: [
      /veut|veulent|voudrait|vise|cibl(e|es|erait)|piste(s|rait)?|suit|suivrait/,
      /pense(rait)? à|song\S*|lorgne|s' intéresse\S*|intérêt|intéressé\S*|souhait\S*|rêve/,
      /apprécie|courtise|coché|des vues sur|jeté dévolu|priorité|position(né|nés|ne)/,
      /renseign\S*|tente|en p[oô]le|à affût|surveille(?= (de près )?(<[pn]|attaquant|milieu|défenseur|situation))|contacté|insist\S*/,
      /(a|aurait|ont|auraient) (\S+ )?(ciblé|contacté|sondé|approché)|convoite(nt)?|pensent (\S+ )?à|visent/,
      /s' activ\S*|forcing|pass\S+ à (action|offensive)|à charge|se pench\S* sur|mise sur|à lutte/,
    ],
    wanted: [
      /(pisté|ciblé|suivi|courtisé|convoité|surveillé(?= (de près )?par <t)|sollicité|annoncé|pressenti)( par)?/,
      /intéresse(rait)?|dans viseurs?|sur tablettes|petits papiers|plaît/,
      /rumeurs?|short-list/,
      /(associé|proposé|promis|évoqué) (à|au)|pla[iî]t à/,
    ],
    stalls: [
      /s' éloigne|impasse|compliqu\S*|bloqu\S*|point mort|coup de froid|refroidi\S*|obstacle/,
    ],
    denies: [
      /démen\S*|exclut|abandonn\S*|renonc\S*|avorté|capot\S*|échou\S*|écart(e|é)|annul\S*/,
      /c' est non|se retire|quitte course/,
      /n[e'](?= (signera|recrutera|viendra|ira|partira|quittera|bougera|rejoindra|devrait|envisage\S*|compte) )/,
      /pas (question|intéressé|à vendre|d' actualité)|ferme porte|intransférable|tombe à eau/,
      /aucune? (offre|négociation|contact)|(rompt|met fin aux?|stoppe) (négociations|discussions)/,
    ],
    stays: [
      /rest(e|er|era)|conserver|garder|retenir/,
      /restent|retient|retenu|compte sur|poursuivre aventure/,
    ],
    renews: [/prolong\S*/],
    toSign: [
      /recrut(era?|ement)( d[e'])?|(arrivée|venue|signature|achat) d[e']|s' offrir|attirer/,
      /s' attacher services|récupérer/,
      /chiper|rafler|enrôler|arracher|faire (venir|signer)|accueillir|piocher|acheter/,
    ],
    toJoin: [
      /rejoindre|signer|s' engager|(signera|viendra|ira) (pas )?(à|au)|rejoindra pas/,
      /(signer|signature|s' engager|rebondir|transfert|départ|retour|arrivée|en prêt|filer|aller|partir|revenir|venir|débarquer) (à|au|avec|vers|chez|en faveur d[eu])(?! (mercato|issue))/,
      /pren\S* direction d[eu']|(annoncé|engager|rebondir)( avec insistance)? du côté d[eu']|vers(?= <[tn])/,
      /en (route|partance) (pour|vers)|partant pour|en direction d[eu']|(enfil|port)\S+ (maillot|couleurs) d[eu']/,
      /(a choisi|a préféré|dit oui (à|au))(?= <t)|poser valises/,
    ],
    toLeave: [
      /(sur )?départs?|loin d[eu'](?= <)|quitter(a|ait)?|partir(a|ait)?|prêter|bouger\S*|vendre|vente|partant|céder/,
      /(vers|bon de|porte de|ici) sortie|se (séparer|débarrasser)|brad\S*|indésirables?|dégraiss\S*/,
      /laiss\S+ (partir|filer)|perdre|lâcher|changer d' air|envies? d' ailleurs|ne veut plus d[e']|sacrifi\S*/,
      /liste des transferts|sur marché(?! des)|liquidités|ouv\S+ porte/,
    ],
    needs: [
      /(en quête|à recherche|a recherche) d[e']|(se )?renforcer|étoffer|recrues?|renforts?|doublure/,
    ],
    future: [/avenir|futur|situation/],
    unnamedClubs: [
      /(plusieurs|nombreux|autres?|deux|trois|quatre|gros|grands|des|de) (\S+ )?(clubs?|écuries?|formations)/,
      /prétendants?|courtisans?|convoitises|cadors?|étranger|destination|point de chute/,
    ],
    move: [/transferts?|mercato|dossier|feuilleton|échange/],
    asks: [
      /prix|tarif|réclam\S*|fixé|demand\S*|estimé|évalué|montant|indemnité/,
      /gourmand|exigences/,
    ],
    loan: [/en prêt|prêt(?! (à|pour) (?!<))|prêté/],
    free: [/(?<!midi )libre(ment)?|gratuit\S*|zéro euro/],
    permanent: [/définiti\S*/],
    clause: [/clause( libératoire)?|option d' achat|bonus/],
    wages: [/salair\S*|salarial\S*|par (an|mois|saison)|budget|rapporter/],
    not: [/pas|jamais|aucune?|sans/],
    maybe: [/\S+rait|\S+raient|possible|si|éventuel\S*/],
    from: [
      /en provenance d[eu']|(sous contrat|fin de contrat( \S+)?) (avec|à|au)/,
      /sous couleurs d[eu']/,
      /(appartient|appartenant|évolue|évoluait|lié|aujourd hui) (\S+ ){0,2}(à|au|avec)|contrat (avec|à|au)(?= <)/,
      /(depuis|après) arrivée (à|au)|arrivé (à|au)(?= <t)|sous maillot d[eu']/,
    ],
    former: [/ex|ancien|formé (à|au)|passé par/],
    rival: [/concurren\S*|également|aussi|doubler|devanc\S*|plutôt|face (à|au)|malgré/],
    replaces: [/rempla\S*|succ[eé]\S*|pallier|après|comme|à instar/, /compenser/],
    position: [
      /attaquant|buteur|avant-centre|ailier|milieu( de terrain)?( offensif| défensif)?/,
      /défenseur( central)?|latéral( droit| gauche)?|gardien|portier|joueur|pépite|crack/,
      /star|espoir|jeune|capitaine|international|meneur/,
    ],
    staff: [
      /entraîneur|coach|président|directeur( sportif)?|agent|propriétaire|technicien/,
      /dirigeants?/,
    ],
    source: [/selon|d' après|assure|révèle|révélé|journaliste|indique/],
  },
  hints: {
    market: "transfere* marche_des",
    move: "signent signature recrute recrutent engage engager debarqu* rebondi* achete* file filer chipe* deniche* recrutee",
    newcomer: "",
    arrival: "arrive arrivee* arriver venue venir retour provenance",
    loan: "un_pret le_pret preter prets option_d",
    pursuit:
      "viseur convoit* viserait lorgne* pretendant* tablettes pensent positionn* remplacer succession quete recherche* disputent vues_sur traces sonde* cote_en rangs fonce* attaque_pour approche*",
    wish: "veut voudrait veulent pourrait souhaite* aurait serait",
    deal: "boucl* deal cheque debourser",
    exit: "partance ventes vendu* libere* resili* adieux en_va sortie_pour la_sortie de_sortie non_conserve changer_d exode cede",
    future: "destination feuilleton defi",
    nearing: "rapproche vers passe_de precise bonne_voie point_de",
    official: "",
    money: "€ £ $ million* millon* milho* milhao euros kilos",
    contract: "contract contrat contrato jusqu",
    renewal:
      "rempil* nouveau_contrat contrat_pro contrat_professionnel nouveau_bail premier_contrat signe_pro passe_pro passe_professionnel signer_pro signent_pro",
    staff:
      "selectionneur adjoint banc arbitr* legende consultant responsable staff head_of organigramme limog* manager",
    unveiling: "presentation premiers_mots premiers_pas son_choix",
    roundUp: "infos revue_de journal_du plateau_du point_mercato point_sur",
    successor: "remplac* successeur* succession",
    agent: "agent agente empresario representante entourage",
    business:
      "sponsor* invest* rachat racheter reprise_de actionnaire* dncg vente_om vente_de maillot* billett* justice repreneur* racheteur* proprietaire diffuseur* droits_tv chaine* tribunal condamn*",
  },
};
