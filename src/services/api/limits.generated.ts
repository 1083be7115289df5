// Generated from openapi.yaml by `npm run generate:api`. Do not edit.
export const API_LIMITS = {
  "ProfileLocation": {
    "label": {
      "minLength": 1,
      "maxLength": 200
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lng": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "ProfileInput": {
    "displayName": {
      "minLength": 1,
      "maxLength": 60
    },
    "university": {
      "maxLength": 120
    },
    "graduationYear": {
      "minimum": 1980,
      "maximum": 2035
    },
    "topics": {
      "minItems": 1,
      "maxItems": 10
    }
  },
  "PushTokenInput": {
    "token": {
      "minLength": 1,
      "maxLength": 1024
    }
  },
  "Topic": {
    "name": {
      "minLength": 1,
      "maxLength": 60
    }
  },
  "Salary": {
    "minimum": {
      "minimum": 0,
      "maximum": 1000000000000
    },
    "maximum": {
      "minimum": 0,
      "maximum": 1000000000000
    },
    "currency": {
      "maxLength": 3
    }
  },
  "JobInput": {
    "title": {
      "minLength": 1,
      "maxLength": 300
    },
    "company": {
      "minLength": 1,
      "maxLength": 200
    },
    "location": {
      "maxLength": 2000
    },
    "country": {
      "maxLength": 2
    },
    "topics": {
      "maxItems": 20
    },
    "description": {
      "maxLength": 50000
    }
  },
  "JobSearch": {
    "q": {
      "maxLength": 100
    },
    "location": {
      "maxLength": 200
    }
  },
  "CompanyInput": {
    "name": {
      "minLength": 1,
      "maxLength": 200
    },
    "description": {
      "maxLength": 5000
    }
  },
  "TranscriptLine": {
    "startSec": {
      "minimum": 0,
      "maximum": 86400
    },
    "text": {
      "minLength": 1,
      "maxLength": 1000
    }
  },
  "InterviewInput": {
    "title": {
      "minLength": 1,
      "maxLength": 300
    },
    "leaderName": {
      "minLength": 1,
      "maxLength": 200
    },
    "leaderRole": {
      "minLength": 1,
      "maxLength": 200
    },
    "company": {
      "minLength": 1,
      "maxLength": 200
    },
    "durationSec": {
      "minimum": 1,
      "maximum": 86400
    },
    "transcript": {
      "maxItems": 500
    },
    "topics": {
      "maxItems": 20
    }
  },
  "BlogPostInput": {
    "title": {
      "minLength": 1,
      "maxLength": 300
    },
    "authorName": {
      "minLength": 1,
      "maxLength": 200
    },
    "body": {
      "minLength": 1,
      "maxLength": 50000
    },
    "category": {
      "minLength": 1,
      "maxLength": 60
    },
    "topics": {
      "maxItems": 20
    }
  },
  "NewsArticleInput": {
    "headline": {
      "minLength": 1,
      "maxLength": 300
    },
    "summary": {
      "maxLength": 5000
    },
    "sourceName": {
      "minLength": 1,
      "maxLength": 200
    },
    "topics": {
      "maxItems": 20
    }
  },
  "Application": {
    "stageChanges": {
      "maxItems": 20
    }
  },
  "ApplicationInput": {
    "note": {
      "maxLength": 2000
    }
  },
  "JobAlert": {
    "newJobCount": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "VideoCvInput": {
    "sizeBytes": {
      "minimum": 1,
      "maximum": 104857600
    },
    "durationSec": {
      "minimum": 1,
      "maximum": 60
    }
  },
  "AccountInput": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "passwordHash": {
      "minLength": 1,
      "maxLength": 300
    }
  }
} as const;
